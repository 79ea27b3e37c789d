export const setbacksTips: Record<string, string> = {
  "friend-voice":
    "Write down what you’d say to a good friend who had made your mistake. Then read it with your own name at the top.",
  "camera-facts":
    "Describe what went wrong as a camera would have seen it, with no adjectives. It’s often a shorter story than the one in your head.",
  "add-yet":
    "Catch yourself saying “I can’t do this” and put “yet” on the end. Then name the part you’d need to learn first.",
  "broken-streak":
    "Broken a streak? Count how many days you managed out of the last thirty. One gap doesn’t cancel any of them.",
  "noon-restart":
    "If the morning goes badly, declare a second start at two o’clock. Wash your face, make a drink and say good morning again.",
  "two-columns":
    "Split a problem into two columns: up to me, and not up to me. Tear off the second and work from the first.",
  "year-from-now":
    "Ask how much today’s upset will matter in a week, and then in a year. Give it about that much of your evening.",
  "ask-for-feedback":
    "Turned down? Send a short, gracious reply asking what would have made the difference.",
  "next-one-out":
    "Answer a rejection by sending out the next application or pitch, so there’s always something hopeful on its way.",
  "survived-before":
    "Think of a hard patch you once doubted you’d get through. What helped then? See whether it’s available today.",
  "own-up-early":
    "Spotted your own mistake? Tell the person it affects before they find it, and bring one idea for putting it right.",
  "comfort-film":
    "Had a rotten day? Put on the film you know by heart. Not every setback has to become a lesson by bedtime.",
  "name-the-feeling":
    "Find a more exact word than “bad” for how you feel. Embarrassed, let down and worn out each point to a different next step.",
  salvage:
    "Before you scrap a failed attempt, go through it for parts. A paragraph, a contact or a method may be worth keeping.",
  "change-one-thing":
    "Try the thing that didn’t work once more, changing just one ingredient. That way you’ll know what made the difference.",
  "basics-check":
    "Before deciding that everything is hopeless, check when you last ate. Have some lunch and ask the question again.",
  "small-repair":
    "When the big thing won’t be fixed today, mend a small one. Sew on a button and enjoy something going right.",
  "kind-words-folder":
    "Start a folder of kind messages and good results. Put three in today, ready for a day when you can’t remember any.",
  "hero-flop":
    "Look up the early flops of someone whose work you admire. Notice how many years the short biography skips.",
  "unsent-reply":
    "Write the furious reply somewhere it can’t be sent. Tomorrow, see whether any one sentence of it is still needed.",
  "useful-tenth":
    "Reread a piece of criticism and copy out only the part you can use, in your own neutral words. Put the original away.",
  "tell-one-person":
    "Tell one person you trust about the thing you’ve been too embarrassed to mention. Listen for the “Oh, me too”.",
  "open-the-envelope":
    "Open the letter or message you’ve been dreading. You don’t have to answer it today, only to find out its real size.",
  "likeliest-ending":
    "Once you’ve imagined the worst outcome, give equal time to the best. Then write down the dull, likely one in between.",
  "another-road":
    "Ask what you wanted the missed opportunity to give you. Then list three other ways to get that.",
  "early-work":
    "Feeling stuck? Dig out something you made when you were starting, and count the things you’d now do better.",
  "backlog-amnesty":
    "Fallen behind on a reading plan or a course of daily practice? Forgive the backlog and do only today’s portion.",
  renegotiate:
    "If a deadline has slipped out of reach, propose a new one today, along with what you can deliver in the meantime.",
  "half-load-return":
    "Coming back after time away? Begin with half of what you used to do, and let that be a success.",
  "guard-rail":
    "Pick a slip you’ve made twice and change the surroundings that allowed it. A hook by the door does more than a promise to remember your keys.",
  "still-want-it":
    "Before you push on after a knock, ask whether you still want the prize. Choosing it again, or choosing something else, both count as progress.",
  "funny-version":
    "Tell a recent small disaster as a comedy, with voices. You paid for that story, so you may as well use it.",
  "collect-noes":
    "Make one polite request today that you fully expect to be refused. Either you get practice at hearing no, or you get a surprise.",
  "mute-the-comparison":
    "Mute, for a month, the account that makes you feel behind. You’re seeing their best day on your worst.",
  "other-roles":
    "List five things you are besides the one that’s going badly: a sister, a cook, a decent goalkeeper. Spend an hour being one of them.",
  "help-someone-else":
    "On a day when your own problem won’t budge, give ten minutes to somebody else’s. It’s good to be reminded that you’re useful.",
  "knew-at-the-time":
    "Regretting a decision? Write down only what you knew on the day you made it, and judge it on that.",
  "freed-time":
    "When a plan is cancelled, you’ve been handed its hours. Spend them on something you’d said you had no time for.",
  "reward-the-attempt":
    "Treat yourself for having entered, asked or auditioned, and do it before the result comes in.",
  "congratulate-the-winner":
    "Lost out to somebody? Congratulate them today, briefly and sincerely. It’s one part of the contest you can still be proud of.",
  "ready-answer":
    "Dreading “So how did it go?” Prepare one calm sentence and a change of subject, and you needn’t say more.",
  "who-remembers":
    "Still cringing? Try to recall three embarrassing things other people did last month. That’s about how well they remember yours.",
  "back-to-the-scene":
    "Go back to the place where it went wrong, on a quiet day with nothing at stake, and make an ordinary memory there.",
  "rehearse-recovery":
    "Practise the recovery as well as the performance. Lose your place on purpose, take a breath and carry on from the next line.",
  "real-odds":
    "Find out how many tries the thing usually takes. Your three attempts may turn out to be perfectly on schedule.",
  "proper-goodbye":
    "Give a plan that’s over a proper ending. Write it a few lines of thanks, box up its things and clear the shelf.",
  "ask-for-second-look":
    "Missed a cut-off or been charged a fee? Ring and ask nicely whether anything can be done. Quite often it can.",
  "one-point-up":
    "Score the situation out of ten. Ask why it isn’t lower, and then what half a point higher would look like.",
  "next-hour-only":
    "When it’s all too much to think about, shrink the horizon. Decide what you’ll do until the next meal, and nothing beyond.",
  "something-bigger":
    "Take your disappointment to see something large and old: a river, a cathedral, the night sky. Stay for ten minutes.",
  "letter-ahead":
    "Write a note about today’s trouble and schedule it to reach you in six months. Ask how it all turned out.",
  "say-yes-to-help":
    "Somebody has probably said “Let me know if I can help”. Take them up on it today, with one small job.",
  "luck-share":
    "Be fair about how much was chance. List the things, from timing to weather, that could just as easily have gone your way.",
};
