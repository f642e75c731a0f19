// This import comes first, because expo-notifications warns while it loads.
import './muteKnownWarnings';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createDevApp } from './createDevApp';
import { ignoreInterruptedPlayback } from './ignoreInterruptedPlayback';
import { keepHiddenScreenLayout } from './keepHiddenScreenLayout';
import { isDesktopWindow, PhoneFrame } from './PhoneFrame';

if (Platform.OS === 'web') {
  ignoreInterruptedPlayback();
  keepHiddenScreenLayout();
}

registerRootComponent(isDesktopWindow() ? PhoneFrame : createDevApp());
