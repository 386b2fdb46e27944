export const entryWording = {
  in: {
    noun: 'cash receipt',
    verb: 'Receive',
    done: 'Received',
    party: 'Received from',
    oneOff: 'One-off payer',
    oneOffName: 'Payer’s name',
    oneOffExample: 'Name, and address if you need it',
  },
  out: {
    noun: 'cash payout',
    verb: 'Pay out',
    done: 'Paid out',
    party: 'Paid to',
    oneOff: 'One-off payee',
    oneOffName: 'Payee’s name',
    oneOffExample: 'A garage, the depot cashier…',
  },
};
