import { createApp } from '@/app/createApp';
import { registerRootComponent } from 'expo';


import { devServices } from './devServices';
import { isDesktopWindow, PhoneFrame } from './PhoneFrame';

registerRootComponent(isDesktopWindow() ? PhoneFrame : createApp(devServices));
