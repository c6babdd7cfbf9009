import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { type ComponentProps, useState } from 'react';
import { Text, TextInput } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { buildContentImage, buildFormula } from '../../../dev/fakeApi/rows/lessons';
import { mockPickedFiles } from '../../../test/pagePickers';
import { renderWithServices } from '../../../test/render';
import { useImagePrefetch } from '../../hooks/useContentImages';
import { FontScaleProvider, lightColors } from '../../theme';
import { RichText } from './RichText';
import { RichTextField } from './RichTextField';

jest.mock('expo-image-picker');
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const image = buildContentImage();
const assets = { formulas: [buildFormula({ tex: 'x^2' })], images: [image] };
const imageSource = `![A cell](image:${image.id})`;

describe('RichText', () => {
  it('renders plain text as one text element', async () => {
    await renderWithServices(<RichText source="2 * 3 * 4 costs $5 and $10" />);

    expect(screen.UNSAFE_getAllByType(Text)).toHaveLength(1);
  });

  it("draws a formula in the theme's colour", async () => {
    await renderWithServices(<RichText source="$x^2$" assets={assets} />);

    expect(screen.UNSAFE_getByType(SvgXml).props.color).toBe(lightColors.text);
  });

  it('scales a formula with the font size', async () => {
    const formula = <RichText source="$x^2$" assets={assets} />;

    await renderWithServices(
      <>
        {formula}
        <FontScaleProvider fontSize="XL">{formula}</FontScaleProvider>
      </>,
    );

    const [normalWidth, largeWidth] = screen.UNSAFE_getAllByType(SvgXml).map(({ props }) => props.width);
    expect(largeWidth / normalWidth).toBeCloseTo(1.45, 1);
  });

  it('gives a screen reader the text between blanks as one element', async () => {
    await renderWithServices(
      <RichText source="If $x^2$ is 9 then [[1]]" assets={assets} renderBlank={() => null} />,
    );

    expect(screen.getByLabelText('If x² is 9 then')).toBeOnTheScreen();
  });

  it('keeps a blank mounted while it is typed in', async () => {
    function Question() {
      const [answer, setAnswer] = useState('');
      return (
        <RichText
          source="Take in [[1]]."
          renderBlank={() => <TextInput aria-label="Blank" value={answer} onChangeText={setAnswer} />}
        />
      );
    }
    await renderWithServices(<Question />);
    const input = screen.UNSAFE_getByType(TextInput);

    fireEvent.changeText(input, 'water');

    expect(screen.UNSAFE_getByType(TextInput).instance === input.instance).toBe(true);
  });

  it('offers no link in a question', async () => {
    await renderWithServices(<RichText variant="question" source="See [this](https://example.test)" />);

    expect(screen.queryByRole('link')).toBeNull();
  });

  it('opens an image for zooming', async () => {
    await renderWithServices(<RichText source={imageSource} assets={assets} />);

    fireEvent.press(await screen.findByRole('button', { name: 'Enlarge: A cell' }));

    expect(await screen.findByText('Pinch or double-tap to zoom')).toBeOnTheScreen();
  });

  it('shows the alternative text when an image fails to load', async () => {
    await renderWithServices(<RichText source={imageSource} assets={assets} />);
    await waitFor(() =>
      expect(screen.UNSAFE_getByType(Image).props.source).toContain('https://api.test/files/'),
    );

    fireEvent(screen.UNSAFE_getByType(Image), 'error');

    expect(await screen.findByText('A cell')).toBeOnTheScreen();
  });
});

describe('useImagePrefetch', () => {
  it('downloads images in question order', async () => {
    const [first, second, third] = ['3', '1', '2'].map((digit) => buildContentImage(digit.repeat(32)));
    const attempt = {
      questions: [
        { stem: `![a](image:${first.id})`, options: [`![b](image:${second.id})`] },
        { stem: `![c](image:${third.id})`, options: [] },
      ],
      assets: { formulas: [], images: [second, third, first] },
    };
    function Player() {
      useImagePrefetch(attempt);
      return null;
    }

    const { device } = await renderWithServices(<Player />);

    await waitFor(() =>
      expect(jest.mocked(device.files.download).mock.calls.map(([url]) => url)).toEqual(
        [first, second, third].map(({ url }) => `https://api.test${url}`),
      ),
    );
  });
});

describe('RichTextField', () => {
  function Field(props: Partial<ComponentProps<typeof RichTextField>>) {
    const [value, setValue] = useState('a cell');
    return <RichTextField label="Text" value={value} onChangeText={setValue} {...props} />;
  }

  async function chooseImage(mimeType: string) {
    mockPickedFiles([{ name: 'photo', mimeType }]);
    fireEvent.press(screen.getByRole('button', { name: 'Add an image' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Choose an image' }));
    await screen.findByRole('button', { name: 'Choose another' });
  }

  function insertImage(description: string) {
    fireEvent.changeText(screen.getByLabelText('Description'), description);
    fireEvent.press(screen.getByRole('button', { name: 'Insert image' }));
  }

  it('formats the selected text', async () => {
    await renderWithServices(<Field />, { role: 'author' });
    fireEvent(screen.getByLabelText('Text'), 'selectionChange', {
      nativeEvent: { selection: { start: 2, end: 6 } },
    });

    fireEvent.press(screen.getByRole('button', { name: 'Bold' }));

    expect(screen.getByLabelText('Text')).toHaveDisplayValue('a **cell**');
  });

  it('says what is wrong with a formula', async () => {
    const { fakeApi } = await renderWithServices(<Field />, { role: 'author' });
    fakeApi.setResponse('previewContent', {
      assets,
      invalidFormulas: [{ tex: 'x^{', reason: 'Missing close brace' }],
    });

    fireEvent.changeText(screen.getByLabelText('Text'), '$x^{$');

    expect(await screen.findByText('Check the formula “x^{”. Missing close brace.')).toBeOnTheScreen();
  });

  it('uploads a HEIC photo as a JPEG', async () => {
    const { fakeApi } = await renderWithServices(<Field />, { role: 'author' });
    await chooseImage('image/heic');

    insertImage('A cell');

    await screen.findByDisplayValue(/image:/);
    expect(fakeApi.getRequests('uploadContentImage')).toMatchObject([
      { body: { files: { file: [{ type: 'image/jpeg' }] } } },
    ]);
  });

  it('inserts an uploaded image with its description', async () => {
    await renderWithServices(<Field />, { role: 'author' });
    await chooseImage('image/png');

    insertImage('A cell');

    expect(await screen.findByDisplayValue(`a cell ${imageSource}`)).toBeOnTheScreen();
  });

  it('requires a description of an image', async () => {
    await renderWithServices(<Field />, { role: 'author' });
    await chooseImage('image/png');

    insertImage(' ');

    expect(await screen.findByText('Describe what the image shows')).toBeOnTheScreen();
  });
});
