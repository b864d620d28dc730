import { createConnectedHarness } from '../../../../test/projection/sessionHarness';
import {
  LegacyTurnType,
  ManeuverType,
  ManeuverTypeSchema,
  NavigationMessageId,
  NavigationState,
  RoutePositionSchema,
  RouteStateSchema,
  TurnSide,
} from '../proto';

const TURN = { road: 'Mill Lane', distanceM: 250 };
const RIGHT_TURN = { ...TURN, maneuver: { kind: 'turn', side: 'right', exitNumber: null } };

async function createNavigationHarness() {
  const { session, phone, deliverMessages, createInjector } = await createConnectedHarness();
  async function readNextTurn() {
    await deliverMessages();
    return session.getProjectionState().nextTurn;
  }
  return { actions: phone.actions, injectMessage: createInjector('navigation'), readNextTurn };
}

async function createNavigatingHarness() {
  const harness = await createNavigationHarness();
  harness.actions.sendRouteTurn({ ...TURN, maneuverType: ManeuverType.NORMAL_RIGHT });
  await harness.readNextTurn();
  return harness;
}

it('normalises a turn in the route form', async () => {
  const { readNextTurn } = await createNavigatingHarness();

  expect(await readNextTurn()).toEqual(RIGHT_TURN);
});

it('normalises a turn in the legacy form', async () => {
  const { actions, readNextTurn } = await createNavigationHarness();

  actions.sendLegacyTurn({ ...TURN, turnType: LegacyTurnType.NORMAL, side: TurnSide.RIGHT });

  expect(await readNextTurn()).toEqual(RIGHT_TURN);
});

it('reports the exit of a roundabout', async () => {
  const { actions, readNextTurn } = await createNavigationHarness();

  actions.sendRouteTurn({
    ...TURN,
    maneuverType: ManeuverType.ROUNDABOUT_CLOCKWISE,
    exitNumber: 2,
  });

  expect((await readNextTurn())?.maneuver).toEqual({
    kind: 'roundabout',
    side: null,
    exitNumber: 2,
  });
});

it('knows the kind and side of every maneuver type', async () => {
  const { actions, readNextTurn } = await createNavigationHarness();

  for (const { name, number } of ManeuverTypeSchema.values.slice(1)) {
    actions.sendRouteTurn({ ...TURN, maneuverType: number });
    const maneuver = (await readNextTurn())?.maneuver;

    expect(maneuver?.kind).not.toBe('unknown');
    expect(maneuver?.side).toBe(/_(LEFT|RIGHT)$/.exec(name)?.[1]?.toLowerCase() ?? null);
  }
});

it('keeps the road and distance of a maneuver type from a newer phone', async () => {
  const { actions, readNextTurn } = await createNavigationHarness();

  actions.sendRouteTurn({ ...TURN, maneuverType: 99 as ManeuverType });

  expect(await readNextTurn()).toMatchObject({ ...TURN, maneuver: { kind: 'unknown' } });
});

it.each([
  ['keeps the distance of a repeated turn', 'Mill Lane', 250],
  ["does not show the previous turn's distance", 'Harbour Road', null],
])('%s', async (_name, name, expectedDistanceM) => {
  const { injectMessage, readNextTurn } = await createNavigatingHarness();

  injectMessage(NavigationMessageId.ROUTE_STATE, RouteStateSchema, {
    steps: [{ maneuver: { maneuverType: ManeuverType.NORMAL_RIGHT }, road: { name } }],
  });

  expect((await readNextTurn())?.distanceM).toBe(expectedDistanceM);
});

it('does not read an absent distance as 0 m', async () => {
  const { injectMessage, readNextTurn } = await createNavigatingHarness();

  injectMessage(NavigationMessageId.ROUTE_POSITION, RoutePositionSchema, {
    nextStep: { distance: {} },
  });

  expect((await readNextTurn())?.distanceM).toBe(250);
});

it.each(['INACTIVE', 'REROUTING'] as const)('clears the turn when %s', async (state) => {
  const { actions, readNextTurn } = await createNavigatingHarness();

  actions.setNavigationState(NavigationState[state]);

  expect(await readNextTurn()).toBeNull();
});
