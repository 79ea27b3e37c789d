export const sportTips: Record<string, string> = {
  "kit-on-first":
    "Change into your sports kit as soon as you get home, before you meet the sofa. Decide what to do in it afterwards.",
  "chatting-pace":
    "Keep today’s run or ride so easy that you could tell a story at the same time. Not every outing has to be a test.",
  "faster-way-home":
    "Go out along a route at a gentle pace, turn round, and see if you can get back a minute sooner.",
  "lamp-post-game":
    "On your walk or run, speed up to the next lamp post, then ease off for two. Repeat for as long as it’s fun.",
  "rehearsal-warm-up":
    "Warm up with a slow, light version of what you’re about to do: soft passes before the match, an empty bar before the weights.",
  "film-your-form":
    "Film ten seconds of your swing, squat or stride from the side. Choose just one thing to adjust.",
  "weaker-side":
    "Give your weaker hand or foot five minutes with the ball. Expect to look silly and enjoy it.",
  "training-log":
    "After your workout, write down what you did and how hard it felt. Next time you’ll know exactly where to start.",
  "take-the-stairs":
    "Treat every lift and escalator as out of order today, if stairs suit you, and count the floors you collect.",
  "one-stop-early":
    "Get off a stop early, or park at the far end, and do the last stretch under your own steam.",
  "kitchen-dance":
    "Pick three songs you can’t sit still to and dance through all of them. Curtains optional.",
  "flamingo-teeth":
    "Stand on one leg while you brush your teeth, with the basin in reach. Swap legs halfway.",
  "childhood-game":
    "What did you love playing at ten years old? Find a rope, a frisbee or a wall and a ball, and have another go.",
  "taster-session":
    "Look up a local club for a sport you’ve never tried and ask when beginners can come along.",
  "enter-an-event":
    "Find a friendly race, swim or charity walk a couple of months away and put your name down.",
  "real-rest-day":
    "If you’ve trained hard several days running, make today a rest day on purpose. Write it in and tick it off like any other session.",
  "kit-check":
    "Give your gear ten minutes of care. Pump the tyres, scrape the boots or replace the lace that’s about to go.",
  "reverse-route":
    "Do your usual loop the other way round. The hills move, and so does the view.",
  "counter-press-ups":
    "Find the height where ten press-ups feel smooth, whether that’s a wall, a worktop or the floor. Start from there.",
  "slow-lowering":
    "Use a lighter weight today and take a slow count of three to lower it each time. Aim for no clanks.",
  "quiet-feet":
    "For one minute of your run, listen to your footsteps and try to make them quieter.",
  "swap-positions":
    "Ask to play in a different position at practice. Ten minutes in defence shows you what defenders least like an attacker to do.",
  "stronger-opponent":
    "Challenge someone who’s a little better than you to a game, and watch where they stand between shots.",
  "watch-one-player":
    "Next time you watch a match, follow one player for five minutes, especially when the ball is somewhere else.",
  "process-goal":
    "Go into today’s game with an aim the scoreboard can’t touch, like calling for every ball or following through on each shot.",
  "saddle-height":
    "Check one setting you’ve never questioned: saddle height, racket grip, the rower’s foot straps. Move it a notch and feel the difference.",
  "target-practice":
    "Put a towel or a cone where you want the ball to land, take twenty shots and count the hits. There’s your score to beat.",
  "snack-waiting":
    "Make your after-training snack before you set off. Coming home hungry to a ready sandwich is a fine thing.",
  "easy-ending":
    "Give the last five minutes of your session to strolling or slow lengths, so you finish with your breath back.",
  "floor-episode":
    "Watch tonight’s programme from the floor and stretch whatever asks for it, gently, as the plot unfolds.",
  "walking-call":
    "Take one phone call on the move today, even if it’s only up and down the hall.",
  "moving-only-story":
    "Start a gripping audiobook, with one rule: it only plays while you’re moving.",
  "highest-point":
    "Find the highest spot within half an hour of your door and go up it, at any speed, just to see what’s there.",
  "leave-the-watch":
    "Leave the tracker at home for one outing and let your legs decide the pace. It still counts.",
  "meet-at-the-corner":
    "Arrange to meet a friend at a particular corner for a jog or a ride. It’s hard to cancel on someone who’s already standing there.",
  "card-workout":
    "Give each suit in a pack of cards an exercise, then turn over ten cards. The number tells you how many to do.",
  "mystery-machine":
    "Ask the gym staff to show you the one machine you always walk past. It’s what they’re there for.",
  "pedal-an-errand":
    "Is there a short trip you usually make by car or bus? Try it by bike today and compare the times.",
  "drizzle-outing":
    "Grey outside? Put on a cap and go out in it for ten minutes anyway. You may have the park to yourself.",
  "count-strokes":
    "In the pool, count your strokes for one length. Then try to glide your way to one fewer.",
  "move-sideways":
    "Most of the day goes forwards. Add a minute of side steps, gentle twists and reaches to move in some other directions.",
  "be-seen":
    "Heading out at dawn or dusk? Shine a torch at your kit from across the room, and add something reflective if nothing shines back.",
  "two-in-reserve":
    "End each set today while you could still do two more good ones. Leave wanting to come back.",
  "skipped-drill-first":
    "You know the exercise you always run out of time for. Today it goes straight after the warm-up.",
  "cheer-someone":
    "Offer to marshal, keep score or hand out water at a local event. It’s hard to watch a finish line and not want a turn.",
  "no-hands-stand":
    "Each time you get out of a chair today, try it without using your hands, then sit and do it once more.",
  "child-leads":
    "Let a child or a dog set the workout for a quarter of an hour. Go where they go and stop when they stop.",
  "hard-part-phrase":
    "Choose three words for the hard part of your session before you reach it. “Tall and smooth” is better company than “How much longer”.",
  "loose-hands":
    "Halfway through your effort, check your hands, jaw and shoulders. Let go of whichever is working for no reason.",
  "learn-a-rule":
    "Look up the one rule of your sport that you’ve always been hazy about. There may be a tactic hiding in it.",
  "off-the-tarmac":
    "Swap pavement for grass, sand or a woodland path today. Slow down and let your feet read the ground.",
  "park-bench-gym":
    "Make a park bench your gym: step up and down ten times with each leg, then sit on it and admire the view.",
  "virtual-journey":
    "Pick a town you’d like to visit and start adding up your distances towards it. Mark today’s progress on a map.",
  "easier-option":
    "When the class offers an easier version of a move, take it and do it beautifully.",
  "juggle-socks":
    "Roll up two pairs of socks and learn the first step of juggling: throw, throw, catch, catch.",
};
