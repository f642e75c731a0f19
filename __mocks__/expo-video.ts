export { View as VideoView } from 'react-native';

export { useFakeVideoPlayer as useVideoPlayer } from '@/testing/fakeVideoPlayer';
