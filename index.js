import { localNotifier } from "./dev/localNotifier";
import { devicePorts } from "./device";
import { launch } from "./launch";
import { createSecurePhotoStore } from "./server/httpPhotoStore";

launch({
  ...devicePorts,
  notifier: localNotifier,
  photoStore: createSecurePhotoStore(process.env.EXPO_PUBLIC_BACKUP_URL),
});
