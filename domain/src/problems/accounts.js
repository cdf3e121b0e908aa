export default {
  notAnEmailAddress: {
    en: "Enter the whole email address, such as name@company.com.",
    de: "Bitte die ganze E-Mail-Adresse eingeben, etwa name@firma.de.",
  },
  notAMobileNumber: {
    en: "Enter the number with its country code, such as +49 171 5550123.",
    de: "Bitte die Nummer mit Ländervorwahl eingeben, etwa +49 171 5550123.",
  },
  passwordTooShort: { en: "Use at least %{minimum} characters.", de: "Bitte mindestens %{minimum} Zeichen verwenden." },
  notACode: { en: "The code has %{digits} digits.", de: "Der Code hat %{digits} Ziffern." },
  notAnAddress: {
    en: "Enter an address such as app.company.com.",
    de: "Bitte eine Adresse wie app.firma.de eingeben.",
  },
  addressNotSecure: {
    en: "This address is not secure. It must start with https://",
    de: "Diese Adresse ist nicht sicher. Sie muss mit https:// beginnen.",
  },
  noServerAtAddress: {
    en: "No Voltdocket server answers at this address. Check the spelling and your reception.",
    de: "Unter dieser Adresse antwortet kein Voltdocket-Server. Bitte Schreibweise und Empfang prüfen.",
  },
  wrongLogin: {
    status: 401,
    en: "These details do not match. Check both and try again.",
    de: "Die Angaben passen nicht zusammen. Bitte beide prüfen.",
  },
  wrongPassword: { en: "This is not your current password.", de: "Das ist nicht Ihr jetziges Passwort." },
  wrongCode: {
    en: "This code is wrong or no longer valid. Check it, or ask for a new one.",
    de: "Der Code ist falsch oder gilt nicht mehr. Bitte prüfen oder einen neuen anfordern.",
  },
  tooManyAttempts: {
    status: 429,
    en: "Too many tries. Wait %{minutes} min and try again.",
    de: "Zu viele Versuche. Bitte %{minutes} Min. warten.",
  },
  notSignedIn: { status: 401, en: "Please sign in again.", de: "Bitte melden Sie sich neu an." },
  signInExpired: {
    status: 401,
    en: "Your sign-in has run out. Please sign in again.",
    de: "Ihre Anmeldung ist abgelaufen. Bitte melden Sie sich neu an.",
  },
  deviceSignedOut: {
    status: 401,
    en: "The office has signed this device out.",
    de: "Das Büro hat dieses Gerät abgemeldet.",
  },
  accountDeactivated: {
    status: 401,
    en: "The office has deactivated your account.",
    de: "Das Büro hat Ihr Konto deaktiviert.",
  },
  passwordChanged: {
    status: 401,
    en: "Your password was changed. Sign in with the new one.",
    de: "Ihr Passwort wurde geändert. Bitte melden Sie sich mit dem neuen an.",
  },
  officeOnly: { status: 403, en: "Only the office can do this.", de: "Das kann nur das Büro." },
  loginInOtherCompany: {
    status: 409,
    en: "You already sign in at another company with this address or number. Ask their office to deactivate you, then try again.",
    de: "Mit dieser Adresse oder Nummer melden Sie sich schon bei einer anderen Firma an. Bitte lassen Sie sich dort vom Büro deaktivieren und versuchen Sie es dann erneut.",
  },
  loginTaken: {
    status: 409,
    en: "Someone already signs in with this address or number.",
    de: "Mit dieser Adresse oder Nummer meldet sich schon jemand an.",
  },
  noTextMessages: {
    en: "This server cannot send text messages. Use an email address.",
    de: "Dieser Server kann keine SMS senden. Bitte eine E-Mail-Adresse verwenden.",
  },
  lastOfficeUser: {
    status: 409,
    en: "Nobody else can run the office yet. First give the office role to someone who has signed in.",
    de: "Sonst kann noch niemand das Büro führen. Geben Sie die Rolle Büro zuerst einer Person, die sich schon angemeldet hat.",
  },
  trialUnavailable: {
    status: 409,
    en: "Your company has a licence or has already had its trial.",
    de: "Ihr Betrieb hat eine Lizenz oder hat die Testphase schon genutzt.",
  },
  uploadTooLarge: {
    status: 413,
    en: "%{name} is too large. The limit is %{megabytes} MB.",
    de: "%{name} ist zu groß. Möglich sind %{megabytes} MB.",
  },
  uploadChanged: {
    status: 409,
    en: "The file changed while it was being sent. Please choose it again.",
    de: "Die Datei hat sich beim Senden geändert. Bitte noch einmal auswählen.",
  },
  uploadIncomplete: {
    status: 409,
    en: "The file has not fully arrived yet. Try again later.",
    de: "Die Datei ist noch nicht ganz angekommen. Bitte später noch einmal versuchen.",
  },
};
