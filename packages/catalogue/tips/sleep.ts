export const sleepTips: Record<string, string> = {
  "evening-alarm":
    "Set an alarm for forty-five minutes before bed, and treat it as last orders for whatever you’re doing.",
  "steady-rising":
    "Choose a getting-up time you could live with on weekdays and weekends alike, and try it tomorrow.",
  "morning-outside":
    "Take your first drink of the day outside, or to an open door, and let the daylight tell you it’s morning.",
  "pack-for-sleep":
    "Sleeping somewhere else soon? Put your own pillowcase in the bag. A strange bed is friendlier with one familiar thing in it.",
  "lamps-only":
    "After dinner, switch off the ceiling lights and live by lamps. Let the house look like evening.",
  "last-coffee":
    "Make the coffee or tea you have with lunch your last caffeinated one today, and see how bedtime feels.",
  "worry-appointment":
    "Give your worries ten minutes and a notebook early this evening. If they call again at midnight, they’ve already had their appointment.",
  "air-the-room":
    "Open the bedroom window for ten minutes before you turn in, so that you climb into a warm bed in a cool room.",
  "hunt-the-lights":
    "Stand in your dark bedroom and find everything that glows. Unplug it, turn it round or give it a bit of tape.",
  "fresh-sheets":
    "Put clean sheets on the bed this morning. You’ll have forgotten by tonight, and it will be a lovely surprise.",
  "autoplay-off":
    "Turn off autoplay on whatever you watch in the evening, so that another episode is something you choose.",
  "pillow-book":
    "Leave a gentle paperback on your pillow, ideally one you’ve read before. No cliffhangers tonight.",
  "teeth-early":
    "Wash, brush your teeth and get into pyjamas well before you’re tired. When sleepiness comes, there’ll be nothing in its way.",
  "turn-the-clock":
    "Turn the bedside clock to face the wall. Nobody needs to do sums at three in the morning.",
  "get-up-a-while":
    "Set out a blanket and a magazine by a comfortable chair. If sleep won’t come tonight, sit there until you’re yawning.",
  "warm-bath":
    "Run a bath or take a slow shower an hour or so before bed, with nowhere to be afterwards.",
  "bed-socks":
    "Cold feet at night? Send a hot-water bottle to bed ten minutes ahead of you.",
  "earlier-dinner":
    "Bring dinner forward a little tonight, so that the meal is well behind you by the time you lie down.",
  "alphabet-game":
    "Once the light is out, name an animal for each letter of the alphabet and picture it. Never mind if you don’t reach the zebra.",
  "toes-upwards":
    "Lying in bed, scrunch your toes for a moment and let them go. Work slowly upwards until you reach your eyebrows.",
  "long-out-breath":
    "As you settle tonight, let each breath out last a little longer than the breath in, as if you were cooling soup.",
  "three-good-moments":
    "Last thing tonight, think back to three small things that went well, and linger on the best one.",
  "kinder-alarm":
    "Change your alarm to a sound you don’t hate. Birdsong or a slow piano can get you up too.",
  "honest-alarm":
    "Set tomorrow’s alarm for the time you really get up, and take those three snoozes as unbroken sleep.",
  "short-nap":
    "If you fancy a nap, take it soon after lunch with a twenty-minute timer, and leave the evening for the real thing.",
  "work-out-of-sight":
    "Carry the laptop and the paperwork out of the bedroom, or throw a cloth over them. They needn’t be the last thing you see.",
  "count-back-bedtime":
    "Think how many hours of sleep leave you at your best, then count back from tomorrow’s alarm. Add a little for dropping off: that’s bedtime.",
  "me-time-earlier":
    "Do you stay up late to get some time to yourself? Claim half an hour of it earlier today, so that it doesn’t come out of the night.",
  "nightcap-swap":
    "Swap tonight’s nightcap for something warm in your favourite mug, and see what you think in the morning.",
  "sofa-signal":
    "The first time your eyes close on the sofa tonight, take the hint and go to bed. The film will be there tomorrow.",
  "pillow-audition":
    "Audition a different pillow from around the house tonight, higher or flatter than your own. You may have been putting up with the wrong one.",
  "two-duvets":
    "If you share a bed and fight over the covers, try one each tonight. Plenty of happy couples do.",
  "earplugs-ready":
    "Pick up a pair of soft earplugs today and leave them by the bed, ready for the bin lorry or the party next door.",
  "night-mode":
    "Schedule Do Not Disturb to come on every night, letting through only the few people who might really need you.",
  "curtain-gap":
    "Clip the gap in your curtains shut with a clothes peg, and keep the street lamp out of your night.",
  "dim-path":
    "Put a dim night light on the way to the bathroom, so that a trip in the small hours doesn’t need the big light.",
  "daylight-topics":
    "Agree that money, plans and other big subjects close at nine tonight. Anything raised later gets a hearing over breakfast.",
  "dusk-stroll":
    "Take a slow turn around the neighbourhood after dinner and watch the other houses winding down.",
  "sleep-timer":
    "If you drift off to the radio or a story, set its timer, so that it isn’t still chatting to you at two.",
  "imaginary-walk":
    "With your eyes closed tonight, wander through a place you once loved staying. What was on the left as you went in?",
  "rest-is-enough":
    "Drop the job of falling asleep tonight. Aim only to lie somewhere warm with nothing being asked of you.",
  "best-night-clues":
    "Think of the last time you woke up feeling wonderful. What did you do the evening before? Repeat one part of it.",
  "quarter-hour-earlier":
    "Want earlier nights? Move bedtime by just fifteen minutes this week. It’s small enough that the evening won’t notice.",
  "morning-treat":
    "Lay the table tonight for a breakfast you’ll look forward to. It’s easier to end a day when the next one starts well.",
  "drink-earlier":
    "Keep a bottle of water with you through the afternoon, so you aren’t catching up by the pint at bedtime.",
  "pet-bedtime":
    "Woken by a pet? Give them a proper game this evening and a tempting bed of their own.",
  "closing-round":
    "Walk one closing round of your home tonight, like a shopkeeper: locks, taps, lights. After that, you’re off duty.",
  "after-a-bad-night":
    "Slept badly? Keep today simple and ordinary, and leave any verdict on your life until you’ve had a better night.",
  "quiet-hands-hobby":
    "Get out a jigsaw, some knitting or a colouring book for the last half-hour of the day, in place of a screen.",
  "right-bedding":
    "Check that your bedding matches the season. Two light layers let you shed one without properly waking.",
  "say-goodnight":
    "Tell the late-night group chat “Goodnight” at a time that suits you. Once you’ve said it, nobody is waiting for your reply.",
  "comfortable-nightwear":
    "Retire the nightwear with the scratchy label or the twisting waistband. You spend a third of your life in that outfit.",
};
