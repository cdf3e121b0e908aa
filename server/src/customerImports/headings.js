import { whole } from "../catalogueFiles/tables/headings.js";

const NUMBER = "(nr|nummer|no|number|id|code|ref)";
const SITE = "(site|objekt|baustellen?|liefer|delivery)";

// Where a list has the site's address beside the customer's own, the site's comes first.
const addressPart = (pattern) => [whole(`${SITE}(${pattern})`), whole(pattern)];

export const CUSTOMER_LIST_HEADINGS = {
  number: [
    whole(`(kunden?|kd|k|debitor(en)?|customer|cust|client)${NUMBER}|debitor`),
    whole(`(account|adress)?${NUMBER}`),
  ],
  name: [
    whole("(kunden|firmen|customer|client|company|account|business)name|firma1?|company|unternehmen|organi[sz]ation"),
    whole("name1?"),
    whole("kunde|customer|client|auftraggeber"),
  ],
  name2: [whole("name2|firma2|namenszusatz|firmenzusatz")],
  firstName: [whole("vorname|firstname|givenname|forename")],
  lastName: [whole("nachname|familienname|lastname|surname|familyname"), whole("name")],
  siteLabel: [
    whole(
      "(site|objekt|baustellen?|einsatzort|standort|liegenschaft|location|property|premises)(name|label|bezeichnung)?",
    ),
  ],
  street: addressPart("(strasse|str)((und)?(haus)?(nr|nummer))?|street|(street)?address(line)?1?|adresse1?|anschrift"),
  houseNumber: addressPart("hausnr|hausnummer|hnr|house(no|number)|nr"),
  postcode: addressPart("plz|postleitzahl|post(al)?code|zip(code)?"),
  city: addressPart("(plz)?ort|stadt|wohnort|city|town|towncity"),
};
