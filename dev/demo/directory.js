export const COMPANY = {
  name: "Brightwire Electrical",
  address: "Foundry Road 12, Eastwick",
  phone: "01632 960123",
  email: "office@brightwire.example",
  currency: "EUR",
};

export const PASSWORD = "voltdocket-demo";

export const PEOPLE = {
  tom: { displayName: "Tom Weber", role: "technician" },
  sara: { displayName: "Sara Novak", role: "technician" },
  olivia: { displayName: "Olivia Park", role: "office" },
};

export const ACTIVITY_TYPES = ["Installation", "Fault finding", "Inspection and testing", "Maintenance"];

const site = (label, addressText, circuits = {}) => ({
  label,
  addressText,
  circuits: Object.entries(circuits).map(([name, loopImpedanceLimit]) => ({ name, loopImpedanceLimit })),
});

export const CUSTOMERS = [
  {
    number: "10014",
    name: "Harbour Bakery",
    sites: [
      site("Bakehouse", "Mill Lane 4, ground floor", { "F1 Oven": "1.15", "F2 Sockets": "2.3", "F3 Lights": "3.68" }),
      site("Shop", "Market Square 9"),
    ],
  },
  {
    number: "10022",
    name: "Northside School",
    sites: [
      site("Gym", "Park Road 18", { "Hall lights": "3.68", "Changing rooms": "2.3", Scoreboard: null }),
      site("Main building", "Park Road 16"),
    ],
  },
  { number: "10031", name: "Miller family", sites: [site("Garage", "Orchard Close 7", { "Car charger": "1.15" })] },
  { number: "10047", name: "Riverside Dental Practice", sites: [site("Surgery", "Quay Street 21, first floor")] },
  { number: "10053", name: "Greenfield Farm", sites: [site("Milking parlour", "Long Acre 1")] },
  {
    number: "10068",
    name: "Eastwick Housing Association",
    sites: [site("Block A", "Station Road 40"), site("Block B", "Station Road 42")],
  },
];
