import type { Category } from "@daylark/domain/activity/activitySchema";
import type { Cause } from "@daylark/domain/mood/moodSchema";

type Routine = {
  title: string;
  note: string;
  startTime: string;
  durationMin: number;
  category: Category;
  chance: number;
};

export const ROUTINES: Routine[] = [
  {
    title: "Morning stretch",
    note: "",
    startTime: "07:00",
    durationMin: 10,
    category: "Health",
    chance: 0.7,
  },
  {
    title: "Write the proposal",
    note: "Phone in the other room.",
    startTime: "09:00",
    durationMin: 90,
    category: "Work",
    chance: 0.7,
  },
  {
    title: "Clear the inbox",
    note: "",
    startTime: "11:30",
    durationMin: 30,
    category: "Work",
    chance: 0.5,
  },
  {
    title: "Spanish lesson",
    note: "Past tenses, then ten new words.",
    startTime: "13:00",
    durationMin: 25,
    category: "Study",
    chance: 0.7,
  },
  {
    title: "Water the plants",
    note: "",
    startTime: "16:30",
    durationMin: 10,
    category: "Other",
    chance: 0.3,
  },
  {
    title: "Run 5 km",
    note: "The river loop, at an easy pace.",
    startTime: "18:00",
    durationMin: 35,
    category: "Sport",
    chance: 0.55,
  },
  {
    title: "Call Mum",
    note: "",
    startTime: "19:30",
    durationMin: 20,
    category: "Personal",
    chance: 0.3,
  },
  {
    title: "Read twenty pages",
    note: "",
    startTime: "21:30",
    durationMin: 30,
    category: "Personal",
    chance: 0.7,
  },
];

/** How often a cause comes up, and how far it moves that day's mood. */
export const INFLUENCES: { cause: Cause; chance: number; lift: number }[] = [
  { cause: "Friends", chance: 0.25, lift: 0.9 },
  { cause: "Sleep", chance: 0.2, lift: -1 },
  { cause: "Work", chance: 0.35, lift: 0 },
  { cause: "Family", chance: 0.2, lift: 0.1 },
  { cause: "Money", chance: 0.04, lift: -0.3 },
];

export const MOOD_NOTES = [
  "A long day.",
  "Took the slow way home.",
  "Lunch outside for once.",
  "Quiet evening with a book.",
];
