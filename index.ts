import { registerRootComponent } from 'expo';

import { createApp } from '@/app/createApp';
import { deviceServices } from '@/services/deviceServices';

registerRootComponent(createApp(deviceServices));
