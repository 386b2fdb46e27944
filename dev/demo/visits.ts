import type { ErpTask } from '@vanround/domain';

type Visit = Pick<ErpTask, 'title' | 'instructions' | 'checklist'>;

const optional = (label: string) => ({ label });
const required = (label: string) => ({ label, required: true });

/** What the office asks for at a stop. A round takes them in turn. */
export const VISITS: Visit[] = [
  {
    title: 'Deliver and collect payment',
    checklist: [
      required('Check the delivery with the owner'),
      optional('Go through open invoices'),
      optional('Leave a statement'),
    ],
  },
  {
    title: 'Restock shelves',
    checklist: [
      optional('Bring older stock to the front'),
      required('Fill the gaps from the van'),
      optional('Check shelf prices'),
    ],
  },
  {
    title: 'Review the standing order',
    instructions: 'Volumes are down on last quarter. Find out whether another supplier is calling.',
    checklist: [optional('Compare with last month'), required('Agree weekly quantities')],
  },
  {
    title: 'Offer a coffee tasting',
    checklist: [
      optional('Brew the house blend'),
      optional('Leave two sample packs'),
      optional('Ask which grinder they use'),
    ],
  },
  {
    title: 'Check chiller and take order',
    checklist: [
      required('Chiller is at 5 °C or below'),
      optional('Remove short-dated stock'),
      required('Take next week’s order'),
      optional('Leave the new price list'),
    ],
  },
  {
    title: 'Set up seasonal display',
    instructions: 'The stand goes beside the till. Header cards are in the blue box in the van.',
    checklist: [
      required('Agree the spot with the manager'),
      optional('Build and fill the stand'),
      optional('Put up the price cards'),
    ],
  },
  {
    title: 'Present the new juices',
    instructions: 'Lead with the apple juice: it is pressed locally and sells best chilled.',
    checklist: [
      optional('Offer a taste of each flavour'),
      optional('Explain the case offer'),
      optional('Ask for fridge space'),
    ],
  },
  {
    title: 'Swap empty crates',
    checklist: [required('Count the empties together'), optional('Set damaged crates aside')],
  },
  {
    title: 'Check dates and returns',
    checklist: [
      required('Check best-before dates'),
      optional('Take back damaged goods'),
      optional('Tidy our shelf'),
    ],
  },
];

export const DEBT_VISIT: Visit = {
  title: 'Collect overdue invoice',
  instructions:
    'Accounts have rung twice. A part payment is fine if a date is agreed for the rest.',
  checklist: [optional('Show the statement'), required('Take payment or agree a date')],
};

export const LAUNCH_VISIT: Visit = {
  title: 'Introduce the cheese range',
  instructions:
    'Samples are in the top tray of the van fridge. A first order can be as small as 2 kg.',
  checklist: [
    required('Offer a taste of the cheeses'),
    optional('Look at their counter space'),
    optional('Leave the range leaflet'),
  ],
};

/** A job outside any plan for each day of the week, from Monday. */
export const CHORES: Visit[] = [
  {
    title: 'Pick up this week’s samples',
    instructions: 'They are on the shelf behind the dispatch desk, marked with your van.',
    checklist: [optional('Sign for the samples'), optional('Take a box of leaflets')],
  },
  {
    title: 'Ring customers who didn’t order',
    checklist: [optional('Go through yesterday’s round'), optional('Note who wants a visit')],
  },
  {
    title: 'Note competitors’ prices',
    instructions: 'Buying wants shelf prices from any two supermarkets. Put them in the notes.',
    checklist: [required('Ground coffee, 500 g'), required('Apple juice, 330 ml')],
  },
  {
    title: 'Hand in fuel receipts',
    checklist: [required('Write down the mileage'), optional('Leave the receipts with accounts')],
  },
  {
    title: 'Weekly van check',
    instructions: 'Tell the depot about any fault before you load.',
    checklist: [
      required('Tyres, lights and mirrors'),
      required('Fridge unit holds 3 °C'),
      optional('Spare printer rolls on board'),
    ],
  },
  {
    title: 'Clean the van fridge',
    checklist: [optional('Wash the trays'), required('Fill in the hygiene log')],
  },
  { title: 'Send the office your week’s notes' },
];

/** What a rep wrote at earlier visits. */
export const VISIT_NOTES = [
  'Deliver to the side door before 10:00.',
  'Sparkling water is selling fast. Bring two extra cases.',
  'Asked for a price on oat drink by the case.',
  'Loading bay is closed for roadworks. Park behind the chemist.',
  'New manager starts next month. Same order until then.',
  'Wants invoices by email as well as on paper.',
  'Happy with the cheddar. Would try the smoked one.',
];

export const MISSED_VISIT_REASONS = [
  { reason: 'Closed', reasonDetails: 'Shutters down, and no answer on the phone' },
  { reason: 'Contact away', reasonDetails: 'Nobody else is allowed to order' },
  { reason: 'Refused', reasonDetails: 'Too busy with a delivery of their own' },
];
