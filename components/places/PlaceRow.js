import MapPin from "lucide-react-native/icons/map-pin";
import Signpost from "lucide-react-native/icons/signpost";
import { placeName } from "../../domain/places/place";
import { Row } from "../ui";

/** A pin marks a place on the map, and a signpost one that was typed. */
export function PlaceRow({ place, ...rest }) {
  return <Row icon={place.manual ? Signpost : MapPin} title={placeName(place)} {...rest} />;
}
