import styled from 'styled-components/native';

import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/theme';

/** The frame that a feed row and its skeleton share. */
export const AlertCard = styled(Card)`
  flex-direction: row;
  align-items: flex-start;
  gap: 12px;
  margin-bottom: ${SPACING.list}px;
  padding: 10px 12px 10px 10px;
`;
