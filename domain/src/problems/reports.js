export default {
  customerSignatureMissing: {
    en: "The customer has to sign, or give a reason why not.",
    de: "Der Kunde muss unterschreiben. Sonst bitte einen Grund angeben.",
  },
};
