import FaceIdIcon from '@hugeicons/core-free-icons/FaceIdIcon';
import FingerPrintIcon from '@hugeicons/core-free-icons/FingerPrintIcon';
import LockPasswordIcon from '@hugeicons/core-free-icons/LockPasswordIcon';
import { HugeiconsIcon } from '@hugeicons/react-native';
import type { ReactElement } from 'react';

import type { LockMethod } from '@/services/biometricService';

const METHOD_ICONS = {
  faceId: FaceIdIcon,
  touchId: FingerPrintIcon,
  fingerprint: FingerPrintIcon,
  biometrics: FingerPrintIcon,
  passcode: LockPasswordIcon,
  none: LockPasswordIcon,
};

interface LockMethodIconProps {
  method: LockMethod;
  color: string;
}

export function LockMethodIcon({ method, color }: LockMethodIconProps): ReactElement {
  return <HugeiconsIcon icon={METHOD_ICONS[method]} size={52} strokeWidth={1.6} color={color} />;
}
