export const focusTips: Record<string, string> = {
  "phone-next-door":
    "Leave your phone in another room for your first piece of work. If you want it enough to walk there, you can have it.",
  "five-minute-start":
    "Promise the job you’re avoiding just five minutes. When they’re up, you’re honestly free to stop.",
  "stray-thoughts":
    "Keep a scrap of paper at your elbow. When “I must look that up” strikes mid-task, write it there and carry on.",
  "close-the-tabs":
    "Close every tab that has nothing to do with the next hour. Your browser’s history will remember them for you.",
  "inbox-hours":
    "Pick two times to read email today, and quit the program in between.",
  "mute-one-app":
    "The next time an app interrupts you with nothing worth knowing, go into its settings and turn its notifications off.",
  "stop-mid-sentence":
    "Break for lunch in the middle of a sentence you know how to finish. You’ll have an easy way back in.",
  "one-album":
    "Put on an album with no words and stay with one task until the last track ends.",
  "arms-reach":
    "Clear an arm’s length of desk around you, then put back only what this job needs.",
  "silent-company":
    "Invite someone to work quietly alongside you, at a table or on a call. It’s harder to wander off with a witness.",
  "ugly-draft":
    "Write the first draft without touching the delete key. Tidying is a separate job, and it can wait until there’s something to tidy.",
  "say-why":
    "Say what you’re picking up your phone for, out loud, before you unlock it. Once that’s done, down it goes.",
  "busy-signal":
    "Agree a “not now” sign with the people around you, such as a lamp or a closed door, and tell them when it ends.",
  "drift-tally":
    "Make a pencil mark each time your attention slips this morning, with a word for what pulled it. Look for the repeat offender at lunch.",
  "window-break":
    "Spend your next break at a window, finding the farthest thing you can see. A feed is only more reading.",
  "sign-out":
    "Sign out of the site that swallows most of your time. Having to type the password gives you a moment to change your mind.",
  "bare-home-screen":
    "Rearrange your home screen so that it holds only tools: maps, camera, calendar. Anything you can scroll forever goes a few swipes away.",
  "placeholder-mark":
    "Missing a figure or a name while you write? Type XXX and keep going. Fill all the gaps in one sweep at the end.",
  "count-ten-breaths":
    "Between one task and the next, count ten breaths. Lose count? Begin again at one, with no telling-off.",
  "change-of-seat":
    "Carry one stubborn task to a place you never work, like the library or the far end of the kitchen, and bring nothing else.",
  "offline-stretch":
    "Download what you need, then switch off the Wi-Fi for forty minutes. See how much of the job never needed the internet.",
  "take-the-minutes":
    "Offer to take the notes in a meeting where you usually drift. Listening is easier with a job to do.",
  "hide-self-view":
    "Hide your own picture on your next video call. That’s one fewer face to keep an eye on.",
  "beat-the-clock":
    "Make a race of the dullest job you have. How many receipts can you file before the timer rings?",
  "pit-stop":
    "Fill your glass, find a jumper and plug in the laptop before you sit down. That’s three excuses to get up gone already.",
  "wait-out-the-itch":
    "When the itch to check something comes, watch the clock for sixty seconds without acting on it. Notice whether it’s still there.",
  "news-after-noon":
    "Let the headlines wait until after lunch today, and give the morning to your own news.",
  "empty-queue":
    "Stand in one queue today with nothing in your hands or ears. See where your mind goes when nobody is steering it.",
  "question-on-top":
    "Write the question you’re trying to answer in large letters and prop it by your screen. Hold each tempting detour up against it.",
  "paper-first":
    "Sketch your slides or your report with a thick pen before opening the software. You can’t fiddle with fonts on paper.",
  "paperclip-jar":
    "For a repetitive job, set out one paperclip per item and drop each into a cup as you finish. Watch the pile shrink.",
  "greyscale-day":
    "Switch your phone’s screen to greyscale for the day and find out which apps are still interesting without their colours.",
  "unsubscribe-five":
    "Unsubscribe from five mailing lists that you always delete unread. You won’t have to ignore them again.",
  "just-lunch":
    "Have one meal today with nothing to watch or read. Try to pick out three separate flavours.",
  "fix-the-wobble":
    "Deal with the small thing that keeps catching your attention: the wobbly table, the glare, the door that bangs.",
  "start-ritual":
    "Invent a ten-second opening ceremony for serious work, perhaps a particular mug or a sharpened pencil, and use it for nothing else.",
  "proofread-backwards":
    "Check an important message by reading it from the last sentence to the first. It’s much harder to skim that way.",
  "pick-up-the-phone":
    "If a chat thread has interrupted you five times, ring the person. Three minutes of talking may buy back your afternoon.",
  "learn-a-shortcut":
    "Learn the keyboard shortcut for the thing you click most, so your hands can keep up with your train of thought.",
  "walk-a-question":
    "Take one unsolved problem for a walk around the block. Each time your thoughts wander, bring them back to that one.",
  "separate-profile":
    "Make a separate browser profile for work, with none of your shopping, sport or holiday bookmarks winking at you.",
  "stay-while-loading":
    "While a file loads or a page thinks, keep your hands still and wait with it. A ten-second pause needn’t become a ten-minute detour.",
  "point-and-say":
    "Borrow a habit from Japanese train drivers: point at what you’re checking and name it. “Oven off. Door locked.”",
  "cover-the-list":
    "Fold or cover your list so that only the current line shows. The others can have their turn when it comes.",
  "desktop-sweep":
    "Sweep everything on your computer’s desktop into one folder with today’s date on it, and start with a clear view.",
  "gather-questions":
    "Collect your questions for a colleague through the day and ask them all in one go. You’ll both be interrupted only once.",
  "one-more-bit":
    "The first time you feel like stopping, do one more paragraph, row or plate. Then take the break.",
  "follow-one-instrument":
    "Play a song you know well and follow only the bass from beginning to end. It’s three minutes’ practice at staying with one thing.",
  "rain-sounds":
    "If nearby chatter keeps hooking you, try a recording of steady rain, just loud enough to blur the words.",
  "draw-your-keys":
    "Spend three minutes drawing your keys, looking at them more than at the paper. Notice how much you had never seen.",
  "stand-to-read":
    "When you notice you’ve read the same line three times, stand up and carry on from a shelf or a worktop.",
  "numbers-once":
    "Is there a number you keep refreshing, such as likes, sales or a parcel’s progress? Note it once today and let it move without you.",
  "one-room-basket":
    "Tidy one room with a basket by the door for whatever belongs elsewhere. Deliver it at the end, so the other rooms can’t lure you off.",
  "busy-hands":
    "Give your hands something plain to do during a long listen. Shading squares or folding laundry may keep them off the other tabs.",
};
