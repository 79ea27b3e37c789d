export const studyTips: Record<string, string> = {
  "blank-page-recall":
    "Shut the book and write down all you can remember. Then open it and add what you missed in another colour.",
  "teach-a-child":
    "Explain today’s topic aloud as though to a curious ten-year-old. Wherever you reach for jargon, go back and look again.",
  "spaced-dates":
    "Learnt something worth keeping? Book three short revisits: tomorrow, next week and next month.",
  "questions-first":
    "Have a go at the end-of-chapter questions before you read the chapter. Your wrong guesses give you something to look out for.",
  "mix-the-problems":
    "Shuffle problems from three different chapters together, so that choosing the method becomes part of the practice.",
  "five-flashcards":
    "Make five flashcards with a single fact on each. If an answer needs the word “and”, split the card.",
  "cover-the-solution":
    "Slide a sheet of paper down a worked example, predicting each line before you uncover it.",
  "error-log":
    "Go through your last marked paper and sort the lost marks into “didn’t know”, “misread” and “rushed”. Work on the biggest pile.",
  "draw-the-process":
    "Turn a page of notes into boxes and arrows, and label every arrow with how one thing leads to the next.",
  "own-example":
    "For each new idea you meet today, think of an example from your own street, job or kitchen.",
  "traffic-lights":
    "Mark each line of your syllabus green, amber or red by how well you know it. Spend today turning one red to amber.",
  "timed-question":
    "Answer one past exam question under real conditions: the same time limit, the same pen, no notes.",
  "read-the-marking":
    "Read the mark scheme or the examiners’ report for your course. It’s the nearest thing to being told what they want.",
  "ask-in-class":
    "Ask the question you think is too basic. Somebody two rows back is hoping that you will.",
  "margin-summary":
    "Put the highlighter away and write a six-word summary beside each paragraph you’d have coloured in.",
  "chapter-tour":
    "Tour a chapter for two minutes before reading it: headings, pictures, last paragraph. It helps to know where the road goes.",
  "memory-route":
    "To learn a list in order, imagine each item somewhere along the way from your front door to your bed. The odder the scene, the better.",
  "spot-the-difference":
    "Take two terms you keep mixing up and write them side by side, with the one test that tells them apart.",
  "second-explanation":
    "If a passage makes no sense after two readings, find a different author on the same subject. It may be the explanation that’s stuck.",
  "swap-quizzes":
    "Write three tricky questions for a classmate and ask for three in return. Setting them is half the revision.",
  "label-the-house":
    "Learning a language? Stick labels on ten things at home, and say each word whenever you use the thing.",
  "shadow-a-speaker":
    "Play half a minute of a fluent speaker and talk along just behind them, copying the tune as well as the words.",
  "four-hard-bars":
    "Practise only the bit you stumble over, at half speed, until you get it right three times running. Then join it to what comes before.",
  "one-card-summary":
    "Pretend you may take a single postcard into the exam, and make it. Deciding what earns a place is the useful part.",
  "why-is-it-true":
    "Pick a fact you’ve simply memorised and find out why it’s true, or how anybody first discovered it.",
  "source-as-you-go":
    "Note the author and page the moment you copy something down. You’ll be glad of it the night before the essay is due.",
  "argument-in-a-line":
    "Say what your essay argues in one sentence containing “because”. If you can’t yet, that’s today’s work.",
  "best-objection":
    "Write the strongest case against a view you’re studying, so fairly that its critics would nod along.",
  "estimate-first":
    "Before you reach for the calculator, jot down roughly what the answer should be. A stray decimal point will stand out at once.",
  "formula-in-words":
    "Read a formula as a plain sentence, then ask what would happen if you doubled each part in turn.",
  "personal-glossary":
    "Look up the word you’ve been nodding past all term, and start a glossary with it on your back page.",
  "after-the-lecture":
    "Stay in your seat for three minutes after class and finish the half-written lines in your notes, while you still know what they meant.",
  "voice-note-quiz":
    "Record yourself asking ten questions, with a pause before each answer. Now you have a quiz show for the bus.",
  "make-something":
    "Use what you learnt this week to make something tiny: a ten-line program, a four-bar tune, a menu in Italian.",
  "step-back-a-level":
    "When a topic won’t go in, check the one it’s built on. Twenty minutes on fractions can unlock a week of algebra.",
  "ask-a-librarian":
    "Tell a librarian what you’re working on and ask where they would look. They know shelves that a search box doesn’t.",
  "rate-your-certainty":
    "Put “sure” or “guess” beside each practice answer before you check it. Look hardest at the ones you were sure of and got wrong.",
  "dissect-a-model":
    "Take apart a first-rate answer, noting what job each paragraph does. Borrow the skeleton for a different question.",
  "sing-the-list":
    "Set something you have to know by heart to the tune of a nursery rhyme. Dignity is a small price.",
  "start-in-the-middle":
    "Revise from the back of your notes today. Chapter one has had more than its share of you.",
  "timeline-strip":
    "Draw the dates you need along one line, to scale. See what was happening at the same time, and where the long gaps fall.",
  "read-the-axes":
    "At the next graph, read the axes and work out its story yourself before you look at the caption.",
  "command-words":
    "Go through a past paper underlining only the instructions: compare, describe, evaluate. Say what each one wants you to do.",
  "smaller-numbers":
    "Stumped by a problem? Solve a baby version with tiny numbers first, and watch what you did.",
  "curiosity-quarter":
    "Give a quarter of an hour to a corner of your subject that won’t be in any test, just because you wonder about it.",
  "familiar-story":
    "Read a page of a story you already love in the language you’re learning. Knowing the plot lets you guess the words.",
  "blank-diagram":
    "Trace a map or diagram without its labels and put it on the fridge. Fill in one each time you pass.",
  "link-two-topics":
    "Open your notes at two random pages and find one honest connection between them.",
  "word-roots":
    "Break a long technical term into its Greek or Latin pieces. Once you know that “photo” means light, a dozen other words open up.",
  "follow-a-footnote":
    "Follow one reference back to the original and see whether it really says what you were told it says.",
  "retire-easy-cards":
    "Take the cards you always get right out of your revision pile for a week. They’re pleasant, but the others need the time.",
  "first-letters":
    "Learning a speech or a poem? Write out only the first letter of each word and recite it from that.",
  "see-it-for-real":
    "Find somewhere nearby where your subject exists in real life, such as a museum, a courtroom or a riverbank, and go and look.",
  "show-where-stuck":
    "Write to your tutor with what you tried and the exact line where you got lost. A precise question is easy to answer.",
  "minutes-per-mark":
    "Divide your exam’s minutes by its marks. Knowing what a six-mark question deserves makes it easier to move on.",
};
