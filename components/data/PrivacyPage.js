import { router } from "expo-router";
import BookOpen from "lucide-react-native/icons/book-open";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Image from "lucide-react-native/icons/image";
import Lock from "lucide-react-native/icons/lock";
import MapPin from "lucide-react-native/icons/map-pin";
import Share from "lucide-react-native/icons/share";
import Smartphone from "lucide-react-native/icons/smartphone";
import Trash from "lucide-react-native/icons/trash";
import { usePorts, useSetting } from "../../context/journal";
import { Fact, Page, PageHeader, Row, Rows, Text } from "../ui";

export function PrivacyPage() {
  const { photoStore } = usePorts();
  const photoBackup = useSetting("photoBackup");

  return (
    <Page header={<PageHeader back title="Privacy" />}>
      <Text variant="title">Your journal lives on this phone.</Text>
      <Text tone="second">No account, no adverts, no tracking.</Text>

      <Rows title="What is stored">
        <Fact icon={BookOpen} title="Your days">
          Ratings, notes, tags, habits, events and settings, in storage that other apps cannot read.
        </Fact>
        <Fact icon={Image} title="Photos">
          A smaller copy of each photo you add, without the position that a camera hides in it.
        </Fact>
        <Fact icon={MapPin} title="Places">
          Where you are, only when you ask to add it to a day. The map is drawn on this phone.
        </Fact>
        <Fact icon={Lock} title="Your PIN">
          Scrambled, in the phone’s secure storage. App Lock keeps people out of the app. It is your
          phone’s own passcode that protects the files.
        </Fact>
      </Rows>

      <Rows title="How it can leave">
        <Fact icon={Share} title="Exports">
          Only when you make one, and only to where you send it. Anyone who has the file can read
          it. Your PIN is never in it.
        </Fact>
        {photoStore && (
          <Fact icon={CloudUpload} title={`Photo backup is ${photoBackup ? "on" : "off"}`}>
            While it is on, your photos and their dates go to the backup server, under a random
            number and no name. Whoever runs the server could see them. Notes and ratings never go.
          </Fact>
        )}
        <Fact icon={Smartphone} title="Your phone’s own backup">
          If your phone backs up to iCloud or Google, or you move to a new one, your journal goes
          with it. On Android, photos move only from phone to phone. You can turn this off in your
          phone’s settings.
        </Fact>
      </Rows>

      <Rows title="Deleting">
        <Fact icon={Trash} title="Deleted means gone">
          Dayhue keeps no hidden copy of what you delete, and removes its backed-up photos too. It
          cannot reach the exports you have saved, or your phone’s older backups.
        </Fact>
        <Row danger title="Delete all data" onPress={() => router.navigate("/settings/erase")} />
      </Rows>
    </Page>
  );
}
