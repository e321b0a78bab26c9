import { screen } from '@testing-library/react-native';

import { getSampleId } from '@/dev/sampleData/sampleChallenge';

import { launchApp, renderApp } from '../support/renderApp';
import { createTestServices } from '../support/testServices';
import {
  dispatchEvent,
  fillNewChallenge,
  pressButton,
  pressControl,
  returnToForeground,
} from '../support/userActions';

const ANSWERED = { startedDaysAgo: 1, desires: [5, 5] };
const PERMISSION_WARNING = 'Notifications are off for Unbought.';

describe('tapping a reminder', () => {
  async function launchByTap(challenges) {
    const services = await createTestServices({ challenges });
    services.notifier.hasLaunchingTap = true;
    await launchApp(services);
    return services;
  }

  test('with the app closed, it opens the first due check-in', async () => {
    await launchByTap([ANSWERED, {}]);

    expect(screen).toHavePathname(`/challenge/${getSampleId(1)}/check-in`);
  });

  test('the check-in opens only once', async () => {
    const services = await launchByTap([{}]);

    await pressButton('Close');
    await returnToForeground(services);

    expect(screen).toHavePathname('/');
  });

  test('it closes a sheet that was left open', async () => {
    const { notifier } = await renderApp({ challenges: [{}], url: '/settings' });
    await pressButton('Delete all data');

    await dispatchEvent(notifier.tapReminder);

    expect(screen.queryByText('Delete everything', { includeHiddenElements: true })).toBeNull();
  });

  test('with nothing due, it opens Home', async () => {
    await launchByTap([ANSWERED]);

    expect(screen).toHavePathname('/');
  });

  test('with the app in the background since yesterday, it opens the new check-in', async () => {
    const { clock, notifier } = await renderApp({ challenges: [ANSWERED] });

    clock.advanceDays(1);
    await dispatchEvent(notifier.tapReminder);

    expect(screen).toHavePathname(`/challenge/${getSampleId(0)}/check-in`);
  });
});

describe('the offer', () => {
  async function createChallenge(challenges) {
    const services = await renderApp({ challenges, url: '/challenge/new' });
    await fillNewChallenge();
    await pressButton('Start my 30 days');
    return services;
  }

  test('accepting it after the first challenge prompts and schedules reminders', async () => {
    const { notifier } = await createChallenge([]);

    await pressButton('Remind me');

    expect(notifier.promptCount).toBe(1);
    expect(notifier.pendingReminders).toHaveLength(30);
  });

  test('a later challenge does not repeat it', async () => {
    await createChallenge([{}]);

    expect(screen.getByText('Why you wanted it')).toBeOnTheScreen();
    expect(screen.queryByText('Want a daily reminder?')).toBeNull();
  });
});

describe('in Settings', () => {
  test('a chosen slot reschedules the reminders', async () => {
    const { notifier } = await renderApp({ challenges: [{}], url: '/settings' });
    await pressControl('switch', 'Daily reminder');

    await pressButton('Time');
    await pressControl('radio', 'Night');

    expect(notifier.pendingReminders[0].slot).toBe('night');
  });

  test('permission granted later clears the warning and schedules reminders', async () => {
    const services = await renderApp({ challenges: [{}], url: '/settings' });
    services.notifier.promptResult = 'denied';
    await pressControl('switch', 'Daily reminder');
    expect(screen.getByText(PERMISSION_WARNING)).toBeOnTheScreen();

    services.notifier.permission = 'granted';
    await returnToForeground(services);

    expect(screen.queryByText(PERMISSION_WARNING)).toBeNull();
    expect(services.notifier.pendingReminders).toHaveLength(30);
  });

  test('a scheduling failure is shown with a retry', async () => {
    const { notifier } = await renderApp({ challenges: [{}], url: '/settings' });
    notifier.shouldFailScheduling = true;
    await pressControl('switch', 'Daily reminder');

    notifier.shouldFailScheduling = false;
    await pressControl('link', 'Retry');

    expect(notifier.pendingReminders).toHaveLength(30);
  });
});
