import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

const DividedList = ({ children }) => (
  <View>
    {Children.toArray(children).map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider bold />}
        {child}
      </Fragment>
    ))}
  </View>
);

export default DividedList;
