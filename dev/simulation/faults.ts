import { START_OF_WORK, type TestPhone } from '../testing';
import type { Dice } from './dice';
import type { World } from './world';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const REQUESTS = ['POST', 'POST', 'PATCH', 'GET /sync', 'GET /stock', 'GET /account'];

const BAD_ANSWERS = [
  { status: 500, body: { code: 'server_error', reason: 'Something went wrong.' } },
  { status: 401, body: { code: 'unauthorised', reason: 'Sign in again.' } },
  { status: 200, body: '<html>Welcome to our Wi-Fi</html>' },
];

function delayPastTimeout({ network, clock }: TestPhone, dice: Dice, { stragglers }: World) {
  const { reached, release } = network.hold(dice.pick(REQUESTS));
  void reached.then(() => {
    clock.advance(2 * MINUTE);
    stragglers.push(release);
  });
}

export const FAULTS: ((phone: TestPhone, dice: Dice, world: World) => void)[] = [
  ({ network }) => network.goOffline(),
  ({ network }) => network.goOnline(),
  ({ network }) => network.goOnline(),
  ({ network }, dice) => network.dropRequest(dice.pick(REQUESTS)),
  ({ network }, dice) => network.loseReply(dice.pick(REQUESTS)),
  ({ network }, dice) => network.loseReply(dice.pick(['POST', 'PATCH'])),
  ({ network }, dice) => network.answerWith(dice.pick(REQUESTS), dice.pick(BAD_ANSWERS)),
  delayPastTimeout,
  (_phone, _dice, { stragglers }) => stragglers.shift()?.(),
  (phone, dice) => phone.killAfter(dice.between(0, 120)),
  ({ clock }, dice) => clock.advance(dice.between(1, 15) * MINUTE),
  ({ clock }, dice) =>
    clock.set(new Date(Date.parse(START_OF_WORK) + dice.between(-400, 400) * DAY)),
];
