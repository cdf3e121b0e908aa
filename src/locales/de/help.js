export default {
  title: "Hilfe",
  questions: {
    time: "Wie buche ich meine Zeit?",
    material: "Wie erfasse ich Material?",
    mistake: "Ich habe mich vertippt",
    finish: "Wie schließe ich einen Auftrag ab?",
    reception: "Es gibt keinen Empfang",
    office: "Hat das Büro meine Daten?",
  },
  answers: {
    time: "Tippen Sie unter Heute auf „Fahrt starten“, wenn Sie losfahren, und auf „Arbeit starten“, wenn Sie ankommen. Die gelbe Taste stoppt die Zeit. Vergessen? Auftrag öffnen, dann Zeiten, dann „Zeit eintragen“.",
    material:
      "Tippen Sie auf „Material erfassen“ und geben Sie ein paar Buchstaben oder die Nummer ein. Artikel antippen, Menge eingeben. Was nicht im Katalog steht, tippen Sie selbst ein.",
    mistake:
      "Tippen Sie gleich danach unten auf „Rückgängig“. Später öffnen Sie den Auftrag und den Bereich und tippen den Eintrag an, um ihn zu ändern oder zu löschen.",
    finish:
      "Öffnen Sie den Auftrag und tippen Sie auf „Abschließen und unterschreiben“. Zeigen Sie dem Kunden den Bericht, dann unterschreiben beide. Die Rückfahrt braucht keine neue Unterschrift.",
    reception:
      "Arbeiten Sie einfach weiter. Alles wird auf diesem Gerät gespeichert und von selbst gesendet, sobald die App offen ist und wieder Empfang hat.",
    office:
      "Unter Heute und Abgleich steht es in einem Satz. Eine gelbe Zahl bei Abgleich zeigt, wie viel noch wartet oder zu prüfen ist.",
  },
};
