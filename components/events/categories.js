import Cake from "lucide-react-native/icons/cake";
import Calendar from "lucide-react-native/icons/calendar";
import Flag from "lucide-react-native/icons/flag";
import Heart from "lucide-react-native/icons/heart";
import Plane from "lucide-react-native/icons/plane";
import Stethoscope from "lucide-react-native/icons/stethoscope";

export const CATEGORY_LOOKS = {
  appointment: { icon: Stethoscope, one: "Appointment", many: "Appointments" },
  birthday: { icon: Cake, one: "Birthday", many: "Birthdays" },
  anniversary: { icon: Heart, one: "Anniversary", many: "Anniversaries" },
  trip: { icon: Plane, one: "Trip", many: "Trips" },
  milestone: { icon: Flag, one: "Milestone", many: "Milestones" },
  other: { icon: Calendar, one: "Other", many: "Other" },
};
