/**
 * `day` counts from today. Times lie on earlier days, so that no timer started now overlaps them.
 * Material is a quantity by article number. `reaches` says how far a signed job has come.
 */
export const JOBS = {
  parlour: {
    title: "Repair pump supply",
    site: "Milking parlour",
    technician: "tom",
    day: -9,
    times: [["work", -9, "08:15", "11:40"]],
    material: { "0120100": "18", 2204310: "2" },
    signer: "Ben Greenfield",
    reaches: "invoiced",
  },
  stairwell: {
    title: "Stairwell lighting",
    site: "Block A",
    technician: "tom",
    day: -4,
    times: [
      ["travel", -4, "07:30", "07:55"],
      ["work", -4, "07:55", "15:10"],
      ["break", -4, "12:00", "12:30"],
    ],
    material: { "0110320": "45", 2214130: "24" },
    signer: "Priya Shah",
    reaches: "exported",
    lateMaterialLine: { text: "Stairwell timer switch", quantity: "1", unit: "piece" },
  },
  surgery: {
    title: "Sockets for the X-ray room",
    site: "Surgery",
    technician: "tom",
    day: -2,
    times: [
      ["travel", -2, "08:00", "08:20"],
      ["work", -2, "08:20", "12:45"],
    ],
    material: { "0110330": "22", 4188030: "4", 2204200: "4", 3021020: "1" },
    testReading: [
      { circuit: "X-ray sockets", kind: "insulation", value: "999", greaterThan: true },
      { circuit: "X-ray sockets", kind: "rcdTime", value: "24" },
    ],
    signer: "Dr Helen Marsh",
  },
  kitchen: {
    title: "Kitchen rewiring",
    description: "New oven circuit and six sockets.",
    site: "Bakehouse",
    technician: "tom",
    day: 0,
    times: [
      ["travel", -1, "07:36", "08:00"],
      ["work", -1, "08:00", "12:00"],
      ["break", -1, "09:00", "09:30"],
    ],
    material: { "0110320": "12", 2204117: "6", 4188030: "6", 3016116: "1" },
    measurement: [{ position: "1", text: "Chase along the north wall", length: "4.5", count: "2", unit: "m" }],
    testReading: [
      { circuit: "F1 Oven", kind: "insulation", value: "999", greaterThan: true },
      { circuit: "F1 Oven", kind: "loopImpedance", value: "0.42", limit: "1.15" },
      { circuit: "F2 Sockets", kind: "rcdTime", value: "28" },
      { circuit: "F3 Lights", kind: "insulation", value: "0.8" },
    ],
    diary: {
      weather: "Rain",
      staff: "Tom Weber",
      workDone: "Cut the chases and set six flush boxes.",
      obstacles: "The old lighting cable is damp behind the oven hood.",
    },
    order: { "0110330": "50", 3020440: "1" },
    set: { name: "Flush socket", material: { 2204117: "1", 4188030: "1", "0110320": "5" } },
  },
  shop: {
    title: "Shop window lights flicker",
    site: "Shop",
    technician: "sara",
    day: 0,
    times: [["work", -1, "14:00", "15:25"]],
    materialLine: [{ text: "LED driver 24 V 60 W", quantity: "1", unit: "piece" }],
    order: { "0140031": "25", 2214130: "50" },
    isOrderSent: true,
  },
  board: {
    title: "Replace distribution board",
    description: "The caretaker has the key. Power may be off after 14:00.",
    site: "Gym",
    technician: "tom",
    day: 0,
  },
  inspection: { title: "Yearly inspection", site: "Block B", technician: "sara", day: 1 },
  charger: {
    title: "Install car charger",
    description: "11 kW, left of the door.",
    site: "Garage",
    technician: "tom",
    day: 2,
  },
};

/** Created on a phone for an unlisted customer, which the office has yet to link. */
export const CALL_OUT_JOB = {
  title: "RCD trips at night",
  typedCustomerName: "Mrs Okafor",
  typedAddress: "Quay Street 9",
};
