import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { ThemeProvider } from '../theme/ThemeProvider';
import { TextField } from './TextField';

function MemoForm({ appearance }: { appearance: 'light' | 'dark' }) {
  const [text, setText] = useState('North');
  return (
    <ThemeProvider appearance={appearance}>
      <TextField label="Memo" text={text} onChangeText={setText} />
    </ThemeProvider>
  );
}

beforeEach(async () => {
  await render(<MemoForm appearance="light" />);
  await fireEvent.changeText(screen.getByLabelText('Memo'), 'North wall');
});

it('keeps its defaultValue while the user types', () => {
  expect(screen.getByLabelText('Memo')).toHaveProp('defaultValue', 'North');
});

it('takes the typed text as its defaultValue when the appearance changes', async () => {
  await screen.rerender(<MemoForm appearance="dark" />);

  expect(screen.getByLabelText('Memo')).toHaveProp('defaultValue', 'North wall');
});
