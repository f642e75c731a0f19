import styled from 'styled-components/native';

/** Marks the selected row of a card, along its left edge. */
export const SelectionBar = styled.View`
  position: absolute;
  top: 0px;
  bottom: 0px;
  left: 0px;
  width: 3px;
  background-color: ${({ theme }) => theme.colors.primary};
`;
