import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getAirportSubject } from '@/lib/follows/subjects';
import { refreshPermission } from '@/stores/follows/deliveryStore';
import { getEntries } from '@/stores/follows/followStore';
import { buildSlotFlight } from '../../../test/builders/boards';
import { seedFollow } from '../../../test/builders/follows';
import { createFollowsServer } from '../../../test/createFollowsServer';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { AirportAlerts } from './AirportAlerts';
import { FollowFlightNumberOffer } from './FollowFlightNumberOffer';
import { NotificationsSection } from './NotificationsSection';
import { SlotBell } from './SlotBell';

describe('SlotBell', () => {
  const renderBell = (overrides) => renderScreen(<SlotBell flight={buildSlotFlight(overrides)} variant="row" />);

  it('follows the slot without a card', async () => {
    await renderBell();
    await pressButton('Notify on delay of KL1017');
    expect(getEntries()).toMatchObject([
      { follow: { key: '2027-01-10-dep-KL1017', showCard: false, notifyDelay: true, delayThresholdMin: 15 } },
    ]);
  });

  it('stops the follow at the second press', async () => {
    await renderBell();
    await pressButton('Notify on delay of KL1017');
    await pressButton('Stop delay alerts for KL1017');
    expect(getEntries()).toEqual([]);
  });

  it('changes the threshold from its toast', async () => {
    await renderBell();
    for (const name of ['Notify on delay of KL1017', 'Change', 'Decrease delay threshold', 'Save'])
      await pressButton(name);
    expect(getEntries()[0].follow.delayThresholdMin).toBe(10);
  });

  it('does not follow a flight that has departed', async () => {
    await renderBell({ status: 'departed' });
    await pressButton('Notify on delay of KL1017');
    expect(getEntries()).toEqual([]);
  });
});

describe('AirportAlerts', () => {
  const setSwitch = (name, value) => fireEvent(screen.getByLabelText(name), 'valueChange', value);

  it('follows the airport without its letters', async () => {
    await renderScreen(<AirportAlerts icao="EHAM" />);
    await setSwitch('Runway and category', true);
    await waitFor(() => expect(getEntries()).toMatchObject([{ follow: { key: 'EHAM', notifyEachLetter: false } }]));
  });

  it('adds each new letter', async () => {
    seedFollow({}, getAirportSubject('EHAM'));
    await renderScreen(<AirportAlerts icao="EHAM" />);
    await setSwitch('Each new ATIS letter', true);
    await waitFor(() => expect(getEntries()).toMatchObject([{ follow: { notifyEachLetter: true } }]));
  });
});

describe('FollowFlightNumberOffer', () => {
  it('follows a flight number that is not airborne', async () => {
    await renderScreen(<FollowFlightNumberOffer query="kl 0643" onClose={jest.fn()} />);
    await pressButton('Follow KL643');
    expect(getEntries()).toMatchObject([{ follow: { keyType: 'flightNumber', key: 'KL643', showCard: true } }]);
  });

  it('offers nothing for a registration', async () => {
    await renderScreen(<FollowFlightNumberOffer query="PH-ZZZ" onClose={jest.fn()} />);
    expect(screen.queryByRole('button')).toBeNull();
  });
});

describe('NotificationsSection', () => {
  it.each([
    ['granted', 'Allowed'],
    ['denied', 'Off'],
    ['undetermined', 'Not set'],
  ])('shows the permission %s as "%s"', async (permission, label) => {
    await refreshPermission(createFollowsServer(permission).services.notifications);
    await renderScreen(<NotificationsSection />);
    expect(screen.getByText(label)).toBeOnTheScreen();
  });
});
