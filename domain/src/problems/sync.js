export default {
  batchTooLarge: {
    status: 413,
    en: "At most %{maximum} entries can be sent at once.",
    de: "Es lassen sich höchstens %{maximum} Einträge auf einmal senden.",
  },
  recordTooLarge: {
    status: 413,
    en: "This entry is too large to send. Please shorten it.",
    de: "Dieser Eintrag ist zu groß zum Senden. Bitte kürzen.",
  },
  companyBusy: {
    status: 503,
    en: "The server is busy. Please try again in a moment.",
    de: "Der Server ist ausgelastet. Bitte gleich noch einmal versuchen.",
  },
  jobMissing: {
    status: 409,
    en: "The job has not reached the office yet.",
    de: "Der Auftrag ist noch nicht im Büro angekommen.",
  },
  notYourJob: {
    status: 403,
    en: "This job is not assigned to you. Ask the office to assign it, then send again.",
    de: "Dieser Auftrag ist Ihnen nicht zugeteilt. Bitte im Büro zuteilen lassen und dann noch einmal senden.",
  },
  jobInUse: {
    status: 409,
    en: "Only a job that you created and that is still empty can be removed.",
    de: "Entfernen lässt sich nur ein Auftrag, den Sie angelegt haben und der noch leer ist.",
  },
  jobFixed: {
    en: "An entry stays with its job. Delete it here and add it to the other job.",
    de: "Ein Eintrag bleibt bei seinem Auftrag. Bitte hier löschen und beim anderen Auftrag neu anlegen.",
  },
  siteUnknown: {
    en: "The office does not have this site. Choose another, or type it in.",
    de: "Das Büro kennt diese Baustelle nicht. Bitte eine andere wählen oder eintippen.",
  },
  articleUnknown: {
    en: "The office does not have this article. Choose another, or type it in.",
    de: "Das Büro kennt diesen Artikel nicht. Bitte einen anderen wählen oder eintippen.",
  },
  activityUnknown: {
    en: "The office does not have this activity. Choose another.",
    de: "Das Büro kennt diese Tätigkeit nicht. Bitte eine andere wählen.",
  },
  keptAsLateEntry: {
    status: 409,
    en: "The job had already been exported. The office has your entry and will take care of it.",
    de: "Der Auftrag war schon exportiert. Das Büro hat Ihren Eintrag und kümmert sich darum.",
  },
  orderChanged: {
    status: 409,
    en: "Someone changed this order meanwhile. Check it and send it again.",
    de: "Jemand hat diese Bestellung inzwischen geändert. Bitte prüfen und noch einmal senden.",
  },
  lostInRestore: {
    status: 409,
    en: "The office's server went back to an earlier backup and no longer has this.",
    de: "Der Server des Büros wurde auf eine ältere Sicherung zurückgesetzt und hat das nicht mehr.",
  },
  restoreUnfinished: {
    status: 409,
    en: "The server is being restored from a backup. Your entries stay on this phone until it is ready.",
    de: "Der Server wird aus einer Sicherung wiederhergestellt. Ihre Einträge bleiben so lange auf diesem Handy.",
  },
};
