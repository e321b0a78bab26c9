import { Children, Fragment } from 'react';
import { View, type ViewProps } from 'react-native';

import { Divider } from './Divider';

export function DividedList({ children, ...viewProps }: ViewProps) {
  return (
    <View {...viewProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
