import { registerRootComponent } from 'expo';

import { registerDailyTask } from '@/services/backgroundTask';
import { createDeviceServices } from '@/services/services';
import { rebuildReminders } from '@/stores/reminderSchedule';

import { App } from './App';

const services = createDeviceServices();

void registerDailyTask(() => rebuildReminders(services, 'future_dates'), services.logger);
registerRootComponent(() => <App services={services} />);
