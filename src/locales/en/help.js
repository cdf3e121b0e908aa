export default {
  title: "Help",
  questions: {
    time: "How do I book my time?",
    material: "How do I record material?",
    mistake: "I made a mistake",
    finish: "How do I finish a job?",
    reception: "There is no reception",
    office: "Does the office have my work?",
  },
  answers: {
    time: "On Today, tap “Start travel” when you set off and “Start work” when you arrive. The yellow button stops what is running. Forgot? Open the job, then Times, then “Add time”.",
    material:
      "Tap “Add material” and type a few letters or the article number. Tap the article, then enter how much. If you cannot find it, tap “Not listed? Type it in”.",
    mistake:
      "Tap “Undo” at the bottom right after it happened. Later, open the job, open the section and tap the entry to change or delete it.",
    finish:
      "Open the job and tap “Finish and sign”. Show the report to the customer, then both of you sign on the screen. The drive back needs no new signature.",
    reception:
      "Just carry on. Everything is saved on this phone. It is sent by itself when the app is open and has reception again.",
    office:
      "Today and Sync say so in one sentence. A yellow number on Sync shows how much is still waiting, or needs you to check it.",
  },
};
