import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import { spacing } from '../theme';
import { FilterChips } from './FilterChips';

const options = [
  { value: 'all', label: 'All' },
  { value: 'leave', label: 'Leave' },
];

it('scrolls to a selected chip that lies beyond the window', () => {
  render(<FilterChips label="Status" options={options} value="leave" onChange={jest.fn()} />);

  const layout = { x: Dimensions.get('window').width, width: 80 };
  fireEvent(screen.getByRole('radio', { name: 'Leave' }), 'layout', { nativeEvent: { layout } });

  const { scrollTo } = screen.UNSAFE_getByType(ScrollView).instance;
  expect(scrollTo).toHaveBeenCalledWith({ x: 80 + spacing.xxl });
});
