export const planningTips: Record<string, string> = {
  "one-that-counts":
    "If only one thing gets done today, which would you be gladdest about tonight? Give it a start time before you plan anything else.",
  "start-with-a-verb":
    "Find the vaguest item on your list and rewrite it as something your hands can do. “Car” becomes “Ring the garage about the brakes”.",
  "guess-then-time":
    "Guess how long your next job will take, then time it. The gap between the two is worth knowing when you plan the one after.",
  "empty-hour":
    "Leave one hour of this afternoon unbooked. Something always turns up, and today it will have somewhere to go.",
  "work-backwards":
    "Take your nearest deadline and walk backwards from it, one step at a time, until you reach something that has to happen today.",
  "errand-loop":
    "Got several errands? Put them in the order you’d pass them and make it one trip.",
  "let-one-go":
    "That task you’ve carried forward for weeks may not need doing at all. Cross it off for good and see whether you miss it.",
  "door-to-door":
    "For your next appointment, write down the time you need to leave, counting shoes, parking and finding the right door.",
  "define-done":
    "Before you begin a job, finish this sentence: “I can stop when…” A clear finish line keeps it from eating the afternoon.",
  "dinner-at-breakfast":
    "Decide on dinner while you’re having breakfast. There’s still time to defrost something or pick up what’s missing.",
  "book-the-fun":
    "Put something you’d love to do in this week’s calendar, with a day and a time, before the chores take all the good spaces.",
  "ask-early":
    "Which of your tasks depends on somebody else? Send that request first, so their part is moving while you do yours.",
  "fortnight-scan":
    "Scroll through the next two weeks of your calendar, looking only for clashes. They’re far easier to untangle from here.",
  "one-home":
    "Round up the to-dos living on sticky notes, envelopes and the back of your hand, and move them all to a single list.",
  "cover-note":
    "Write half a page on how to do the job that only you know. It’s what will let you take a day off without the phone ringing.",
  "energy-map":
    "Jot down your energy out of five every couple of hours today. By evening you’ll know where tomorrow’s hardest job belongs.",
  "check-before-yes":
    "When someone asks for your time today, try “Let me look at my week first”. Then really look before you answer.",
  "admin-half-hour":
    "Save the forms, bills and bookings for one half-hour slot, put a record on and clear them in a row.",
  "habit-anchor":
    "Tie a habit you want to something that already happens. The kettle goes on, and you water the seedlings.",
  "reusable-checklist":
    "Write a checklist for something you pack again and again, such as an overnight bag, and keep it inside the bag.",
  "imagine-the-flop":
    "Pretend your current project has flopped a month from now. What’s the likeliest reason? Add one step to the plan that heads it off.",
  "hand-it-over":
    "Choose one job that somebody else could do well enough, and ask them to take it on, start to finish.",
  "doorstep-pile":
    "Whatever has to leave the house with you next time, put it on top of your shoes now.",
  "add-up-minutes":
    "Write the minutes beside each thing on today’s list and add them up. If the total is longer than your day, trim it while the choice is still yours.",
  "renewal-dates":
    "Look up when your passport, insurance or licence runs out, and set a reminder for six weeks before.",
  "automate-one":
    "Is there a bill you pay or an order you place by hand every month? Spend ten minutes making it happen by itself.",
  "someday-list":
    "Start a list called “Not this month” and move your good but badly timed ideas there. They’ll keep.",
  "countable-goal":
    "Turn one wish into something you can count. “Read more” is hard to plan for; “two books by the end of next month” fits in a diary.",
  "waiting-list":
    "Note down everything you’re waiting on from other people, each with the date you’ll give them a friendly nudge.",
  "gap-jobs":
    "Keep three five-minute jobs written somewhere handy, ready for the next late train or delayed call.",
  "meeting-outcome":
    "Before your next meeting, write one line saying what needs to be decided by the end of it, and share it as you sit down.",
  "finishing-time":
    "Choose the time you’ll stop work today and arrange the day to fit inside it, as you would if you had a train to catch.",
  "calendar-mirror":
    "Hold last week’s calendar up against what you say matters most. If that got no time at all, give it a slot this week.",
  "recurring-audit":
    "Look at one repeating commitment and ask whether you’d sign up for it today. If not, suggest doing it half as often.",
  "season-theme":
    "Give the next three months a one-word theme, such as “Mend” or “Explore”. Use it to break the tie when two plans compete.",
  "finish-before-starting":
    "Count your half-finished projects. Pick the one closest to done and schedule its last step before you take on anything new.",
  "private-deadline":
    "Enter your next due date two days earlier than it really is, and plan to that. The spare days are for the printer that jams.",
  "coin-toss":
    "Stuck between two perfectly good options? Toss a coin. If your heart sinks at the result, choose the other one.",
  "ask-when":
    "When a request arrives marked “soon”, ask which day it’s really needed. The answer is often later than you feared.",
  "borrow-a-plan":
    "Find someone who has already done what you’re planning and ask which part took longer than they expected.",
  "low-day-version":
    "Write a pocket-sized version of your main habit for crowded days: one page, one lap, one scale. Decide now that it counts.",
  "price-the-goal":
    "Put a rough price on something you’re dreaming of and divide it by the months until you want it. Now you have a figure to work with.",
  "set-it-running":
    "Start the things that run without you, like the washing, the dough or the big download, before the things that need you there.",
  "book-the-next":
    "Before you leave the barber, the dentist or the class, book the next visit. That’s one less thing to remember.",
  "weekly-look-back":
    "Reserve twenty minutes at the end of this week to ask what worked, what dragged and what you’d like to change on Monday.",
  "sticky-shuffle":
    "Write each step of a tangled project on its own scrap of paper, then slide them around the table until the order makes sense.",
  "forecast-first":
    "Check the week’s forecast and give the driest day to the outdoor jobs.",
  "chore-day":
    "Give one nagging chore a regular day. Once sheets belong to Sunday, you can stop thinking about them for the other six.",
  "cook-double":
    "Cook twice as much tonight and label the extra with the name of your busiest day.",
  "landing-day":
    "Going away soon? Block out your first morning back for unpacking and catching up, before anybody else claims it.",
  "halfway-marker":
    "Mark the halfway point of a long project in your calendar, and choose now how you’ll celebrate reaching it.",
  "details-in-the-note":
    "Paste the address, phone number and booking reference into the note for your next outing, so there’s nothing to hunt for on the way.",
  "two-minute-jobs":
    "If a job would be quicker to do than to write down, do it on the spot and keep your list for the bigger things.",
  "two-week-trial":
    "Unsure about a new routine? Call it a two-week trial and set the date when you’ll decide whether it stays.",
  "quiet-hours":
    "Move one errand to the hour when everybody else is elsewhere. The post office at ten is a different place from the post office at one.",
  "household-huddle":
    "Take five minutes with whoever shares your home or your workload to compare the days ahead: who is where, and who needs what.",
  "where-it-will-live":
    "Before you order anything bulky, measure the space it’s going into and the narrowest door on the way there.",
  "dry-run":
    "Try out the one thing your big day depends on, whether it’s the projector, the route or the recipe, while there’s time to change it.",
  "spread-the-leave":
    "Count the days off you have left this year and scatter a few through the longest stretch without a break.",
  "three-options":
    "Before you start shopping around, decide that you’ll compare three options and pick the best of those. Research needs an end too.",
  "ordinary-tuesday":
    "Describe an ordinary Tuesday as you’d like it to be in three years. Circle one detail you could have by next week.",
  "last-one-rule":
    "When you open the last packet of anything today, add it to the shopping list there and then.",
  "useful-reminder":
    "Move one reminder to a moment when you can act on it. “Buy stamps” helps as you leave work, and not much in the bath.",
  "owed-promises":
    "Skim the messages you sent this week for the words “I’ll” and “I will”. Give each promise you find a place in your plan.",
  "choose-good-enough":
    "Mark each of today’s tasks “polish” or “plain”. Most only need to be plain, which leaves you time for the one that should shine.",
};
