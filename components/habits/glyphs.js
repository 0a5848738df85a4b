import Apple from "lucide-react-native/icons/apple";
import Bed from "lucide-react-native/icons/bed";
import Bike from "lucide-react-native/icons/bike";
import BookOpen from "lucide-react-native/icons/book-open";
import Brain from "lucide-react-native/icons/brain";
import Briefcase from "lucide-react-native/icons/briefcase";
import Camera from "lucide-react-native/icons/camera";
import Carrot from "lucide-react-native/icons/carrot";
import CigaretteOff from "lucide-react-native/icons/cigarette-off";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Code from "lucide-react-native/icons/code";
import Coffee from "lucide-react-native/icons/coffee";
import Dog from "lucide-react-native/icons/dog";
import Droplet from "lucide-react-native/icons/droplet";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import Flower2 from "lucide-react-native/icons/flower-2";
import Footprints from "lucide-react-native/icons/footprints";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import Guitar from "lucide-react-native/icons/guitar";
import Headphones from "lucide-react-native/icons/headphones";
import Heart from "lucide-react-native/icons/heart";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import House from "lucide-react-native/icons/house";
import Languages from "lucide-react-native/icons/languages";
import Leaf from "lucide-react-native/icons/leaf";
import Moon from "lucide-react-native/icons/moon";
import Mountain from "lucide-react-native/icons/mountain";
import Music from "lucide-react-native/icons/music";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Palette from "lucide-react-native/icons/palette";
import Pencil from "lucide-react-native/icons/pencil";
import PersonStanding from "lucide-react-native/icons/person-standing";
import Phone from "lucide-react-native/icons/phone";
import PhoneOff from "lucide-react-native/icons/phone-off";
import PiggyBank from "lucide-react-native/icons/piggy-bank";
import Pill from "lucide-react-native/icons/pill";
import Salad from "lucide-react-native/icons/salad";
import ShowerHead from "lucide-react-native/icons/shower-head";
import Sparkles from "lucide-react-native/icons/sparkles";
import Sprout from "lucide-react-native/icons/sprout";
import Sun from "lucide-react-native/icons/sun";
import Sunrise from "lucide-react-native/icons/sunrise";
import Timer from "lucide-react-native/icons/timer";
import TreePine from "lucide-react-native/icons/tree-pine";
import Users from "lucide-react-native/icons/users";
import Utensils from "lucide-react-native/icons/utensils";
import WavesHorizontal from "lucide-react-native/icons/waves-horizontal";
import WineOff from "lucide-react-native/icons/wine-off";

/** By the name that a habit stores. */
export const HABIT_GLYPHS = new Map([
  ["circle-check", { glyph: CircleCheck, label: "Tick" }],
  ["footprints", { glyph: Footprints, label: "Footprints" }],
  ["droplet", { glyph: Droplet, label: "Water drop" }],
  ["book-open", { glyph: BookOpen, label: "Book" }],
  ["dumbbell", { glyph: Dumbbell, label: "Dumbbell" }],
  ["bike", { glyph: Bike, label: "Bicycle" }],
  ["waves", { glyph: WavesHorizontal, label: "Waves" }],
  ["person-standing", { glyph: PersonStanding, label: "Person" }],
  ["mountain", { glyph: Mountain, label: "Mountain" }],
  ["heart-pulse", { glyph: HeartPulse, label: "Pulse" }],
  ["flower-2", { glyph: Flower2, label: "Flower" }],
  ["brain", { glyph: Brain, label: "Brain" }],
  ["moon", { glyph: Moon, label: "Moon" }],
  ["bed", { glyph: Bed, label: "Bed" }],
  ["sun", { glyph: Sun, label: "Sun" }],
  ["sunrise", { glyph: Sunrise, label: "Sunrise" }],
  ["coffee", { glyph: Coffee, label: "Cup" }],
  ["apple", { glyph: Apple, label: "Apple" }],
  ["salad", { glyph: Salad, label: "Salad" }],
  ["carrot", { glyph: Carrot, label: "Carrot" }],
  ["utensils", { glyph: Utensils, label: "Cutlery" }],
  ["pill", { glyph: Pill, label: "Pill" }],
  ["shower-head", { glyph: ShowerHead, label: "Shower" }],
  ["sparkles", { glyph: Sparkles, label: "Sparkles" }],
  ["leaf", { glyph: Leaf, label: "Leaf" }],
  ["sprout", { glyph: Sprout, label: "Sprout" }],
  ["tree-pine", { glyph: TreePine, label: "Tree" }],
  ["pencil", { glyph: Pencil, label: "Pencil" }],
  ["notebook-pen", { glyph: NotebookPen, label: "Notebook" }],
  ["palette", { glyph: Palette, label: "Palette" }],
  ["music", { glyph: Music, label: "Music" }],
  ["guitar", { glyph: Guitar, label: "Guitar" }],
  ["headphones", { glyph: Headphones, label: "Headphones" }],
  ["camera", { glyph: Camera, label: "Camera" }],
  ["languages", { glyph: Languages, label: "Languages" }],
  ["graduation-cap", { glyph: GraduationCap, label: "Study" }],
  ["code", { glyph: Code, label: "Code" }],
  ["briefcase", { glyph: Briefcase, label: "Briefcase" }],
  ["piggy-bank", { glyph: PiggyBank, label: "Piggy bank" }],
  ["phone", { glyph: Phone, label: "Phone" }],
  ["phone-off", { glyph: PhoneOff, label: "No phone" }],
  ["users", { glyph: Users, label: "People" }],
  ["heart", { glyph: Heart, label: "Heart" }],
  ["dog", { glyph: Dog, label: "Dog" }],
  ["house", { glyph: House, label: "House" }],
  ["cigarette-off", { glyph: CigaretteOff, label: "No smoking" }],
  ["wine-off", { glyph: WineOff, label: "No alcohol" }],
  ["timer", { glyph: Timer, label: "Timer" }],
]);

export const glyphFor = (icon) => HABIT_GLYPHS.get(icon)?.glyph ?? CircleCheck;
