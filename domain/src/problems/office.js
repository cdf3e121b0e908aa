export default {
  siteNotAvailable: {
    en: "This site is no longer in use. Choose another.",
    de: "Diese Baustelle wird nicht mehr verwendet. Bitte eine andere wählen.",
  },
  personNotAvailable: {
    en: "This person is no longer in the team. Choose another.",
    de: "Diese Person ist nicht mehr im Team. Bitte eine andere wählen.",
  },
  noJobsChosen: { en: "Choose at least one job.", de: "Bitte mindestens einen Auftrag wählen." },
  tooManyJobs: {
    en: "Choose at most %{maximum} jobs at a time.",
    de: "Bitte höchstens %{maximum} Aufträge auf einmal wählen.",
  },
  exportNeedsLicence: {
    status: 403,
    en: "Exporting needs a trial or a licence.",
    de: "Für den Export braucht es eine Testphase oder eine Lizenz.",
  },
  exportTooLarge: {
    en: "These reports come to more than %{megabytes} MB. Export fewer jobs at a time.",
    de: "Diese Berichte haben zusammen mehr als %{megabytes} MB. Bitte weniger Aufträge auf einmal exportieren.",
  },
  jobNotSigned: {
    status: 409,
    en: "Job %{number} needs a signature before it can be exported.",
    de: "Auftrag %{number} braucht vor dem Export eine Unterschrift.",
  },
  jobAlreadyExported: {
    status: 409,
    en: "Job %{number} has already been exported.",
    de: "Auftrag %{number} wurde schon exportiert.",
  },
  jobTimerRunning: {
    status: 409,
    en: "A timer is still running on job %{number}.",
    de: "Bei Auftrag %{number} läuft noch eine Zeit.",
  },
  jobCustomerNotLinked: {
    status: 409,
    en: "Job %{number} has to be linked to a customer and site first.",
    de: "Auftrag %{number} muss erst einem Kunden und einer Baustelle zugeordnet werden.",
  },
  jobPdfMissing: {
    status: 409,
    en: "The signed PDF of job %{number} has not arrived yet.",
    de: "Das unterschriebene PDF von Auftrag %{number} ist noch nicht angekommen.",
  },
  jobChangedDuringExport: {
    status: 409,
    en: "A job changed just now. Nothing was exported. Please try again.",
    de: "Ein Auftrag wurde gerade geändert. Es wurde nichts exportiert. Bitte noch einmal versuchen.",
  },
  jobNotExported: {
    status: 409,
    en: "Job %{number} has to be exported before it is marked invoiced.",
    de: "Auftrag %{number} muss exportiert sein, bevor er als abgerechnet gilt.",
  },
  lateEntryNotMovable: {
    status: 409,
    en: "This corrects something already exported, so it cannot go on another job.",
    de: "Das korrigiert etwas, das schon exportiert ist. Es lässt sich keinem anderen Auftrag zuordnen.",
  },
  lateTimerRunning: {
    status: 409,
    en: "This time has no end yet, so it cannot go on another job.",
    de: "Diese Zeit hat noch kein Ende. Sie lässt sich keinem anderen Auftrag zuordnen.",
  },
  lateTimeOverlaps: {
    status: 409,
    en: "This overlaps a time that the same person booked on job %{number}.",
    de: "Das überschneidet sich mit einer Zeit derselben Person bei Auftrag %{number}.",
  },
  lateEntryAlreadyMoved: {
    status: 409,
    en: "This entry is already on another job.",
    de: "Dieser Eintrag steht schon bei einem anderen Auftrag.",
  },
  lineChangedMeanwhile: {
    status: 409,
    en: "This material has just been changed on a phone. Go back and open it again.",
    de: "Dieses Material wurde gerade auf einem Handy geändert. Bitte zurückgehen und neu öffnen.",
  },
};
