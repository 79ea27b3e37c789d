export const relationshipsTips: Record<string, string> = {
  "specific-thanks":
    "Thank someone today for one exact thing they did, and tell them what difference it made.",
  "thought-of-you":
    "When somebody crosses your mind today, tell them. “Saw this and thought of you” is a complete message.",
  "second-question":
    "After someone answers your question, ask another about what they just said before you offer a story of your own.",
  "help-or-listen":
    "When a friend brings you a problem, ask whether they’d like ideas or just an ear. Then give them the one they chose.",
  "note-their-day":
    "If anyone mentions an interview, a test or an appointment, note the date and wish them luck that morning.",
  "learn-a-name":
    "Find out the name of someone you see all the time, at the front desk or behind the counter, and use it when you say goodbye.",
  "pass-on-praise":
    "Heard something nice said about a person who wasn’t in the room? Go and tell them.",
  "proper-hello":
    "When someone comes home today, stop what you’re doing and go to meet them. Dogs have the right idea.",
  "their-chore":
    "Quietly do the chore that somebody else in your home likes least, and don’t mention it.",
  "old-photo":
    "Dig out an old photo of you and a friend, and send it with the detail you remember best.",
  "ask-an-elder":
    "Ask an older relative or neighbour about their first job. Leave time for the long version.",
  "plain-apology":
    "If you owe an apology, make it today, and stop before the word “but”.",
  "good-news-fuss":
    "When someone shares good news, make a bit of a fuss. Ask where they were when they heard, and let them enjoy it twice.",
  "name-a-date":
    "Turn one “We must catch up” into an invitation with a place and two possible dates.",
  "post-a-card":
    "Write three lines on a real card and post it to someone whose letterbox mostly gets bills.",
  "concrete-offer":
    "Know someone having a hard week? Offer one definite thing, such as “Can I bring dinner on Thursday?” It’s easier to accept than “anything you need”.",
  "say-it-back":
    "In a disagreement, put the other person’s point in your own words and ask if you’ve got it right. Only then make yours.",
  "make-an-introduction":
    "Think of two people you know who would like each other, check with both, and introduce them.",
  "invite-the-quiet":
    "If someone gets talked over today, bring the conversation back to them: “What were you about to say?”",
  "teach-me":
    "Ask someone close to you to show you the game, band or hobby they love and you’ve never understood.",
  "wish-not-complaint":
    "Turn one grumble into a request. “Could you text if you’ll be late?” is easier to say yes to than “You never tell me”.",
  "old-teacher":
    "Write to a teacher, coach or first boss who helped you along, and let them know how things turned out.",
  "gift-notes":
    "Listen for anything a loved one says they like or need, and make a secret note of it. Their birthday just got easier.",
  "knock-next-door":
    "Going to the shops? Knock and ask a neighbour whether they need anything.",
  "let-silence-sit":
    "When someone seems to have finished speaking, wait two more seconds. The important part often comes next.",
  "kind-reading":
    "If a message seems curt, read it again in the voice of someone friendly who is running for a bus. Reply to that version.",
  "welcome-newcomer":
    "Ask the newest person at work or in your class to join you for lunch. You know how long those first weeks can be.",
  "come-and-look":
    "When somebody says “Look at this”, go and look. It’s rarely just about the bird on the fence.",
  "bring-a-friend-along":
    "Invite a busy friend along to something you both have to do anyway. The supermarket is a fine place for a catch-up.",
  "call-a-pause":
    "If a talk gets heated, ask for twenty minutes’ break and say when you’ll be back. Then be sure to come back.",
  "better-than-fine":
    "Next time a friend asks how you are, give one true sentence more than “Fine”. It lets them do the same.",
  "dinner-question":
    "Retire “How was your day?” for one evening. Ask what made them laugh, or what the oddest part was.",
  "return-the-thing":
    "Give back that thing you borrowed ages ago, with a biscuit or a note on top.",
  "side-by-side":
    "Save a delicate subject for a walk, a drive or the washing-up. Some things are easier to say side by side.",
  "their-language":
    "Learn to say hello or thank you in the first language of someone you know, and let them correct your accent.",
  "credit-by-name":
    "When your work is praised today, name a person who helped, preferably where their boss can hear.",
  "start-a-tradition":
    "Propose a very small tradition to someone: Friday chips, a shared crossword, a call on the first of the month.",
  "months-later":
    "Get in touch with someone who had a loss a few months ago. The cards have stopped by now, and they may like to talk.",
  "warm-no":
    "If you know you won’t be going, say so today, warmly. A clear no is kinder to a host than a long maybe.",
  "family-recipe":
    "Ring the person who makes your favourite dish and ask them to talk you through it.",
  "let-it-slide":
    "Let one harmless mistake in somebody’s story go uncorrected. It doesn’t matter whether it was Tuesday.",
  "accept-compliment":
    "Meet your next compliment with “Thank you, that’s good to hear”, and resist explaining why they’re wrong.",
  "admire-a-quality":
    "Tell someone you’ve known for years what you admire about their character. They may have no idea.",
  "show-up":
    "Is a friend playing, selling, speaking or exhibiting somewhere soon? Tell them you’ll be there, and sit where they can see you.",
  "weather-warning":
    "If you’re in a scratchy mood, tell the people near you, and add that it isn’t about them.",
  "take-their-picture":
    "Every family has someone who takes the photos and is never in them. Today, take a good one of that person.",
  "both-beginners":
    "Suggest something that neither you nor your partner or friend has ever tried. Being hopeless together is good company.",
  "untidy-invitation":
    "Ask someone round without tidying first. Soup at a cluttered table beats the dinner party that never happens.",
  "how-to-reach-you":
    "Ask a faraway friend how they like to keep in touch. They may dread calls and love voice notes.",
  "ask-a-childs-view":
    "Ask a child for their opinion on a real decision, get down to their height to hear it, and use it if you can.",
  "share-the-glut":
    "Baking, or bought too many plums? Take the extra to work or across the road and stay for a chat.",
  "good-moment":
    "Begin with “Is now a good time?” before you launch into something big, and be cheerful about it if it isn’t.",
  "how-we-met":
    "Ask someone dear what they remember about the day you met. Compare versions.",
  "settle-up":
    "Pay back the small sum you owe a friend before they have to wonder whether to mention it.",
};
