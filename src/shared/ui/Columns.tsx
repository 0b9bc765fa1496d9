import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from '@/src/shared/ui/Row';

type ColumnsProps = {
  /** A child that would be narrower wraps to the next line. Scales with the text size. */
  minColumnWidth?: number;
  children: ReactNode;
};

/** Gives each child the same width: a pair of buttons, a row of tiles. */
export function Columns({ minColumnWidth = 0, children }: ColumnsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const columnStyle = { flexGrow: 1, flexShrink: 1, flexBasis: minColumnWidth * fontScale };

  return (
    <Row align="stretch" isWrapping={minColumnWidth > 0}>
      {Children.map(children, (child) => (child ? <View style={columnStyle}>{child}</View> : null))}
    </Row>
  );
}
