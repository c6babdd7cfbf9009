import { screen } from '@testing-library/react-native';

import { renderWithServices } from '../../../test/render';
import { BrandProvider } from './BrandProvider';
import { HeaderBar } from './HeaderBar';

function renderHeader(logoUrl: string | null) {
  return renderWithServices(
    <BrandProvider brand={{ name: 'Riverside College', logoUrl }}>
      <HeaderBar headerTitle="Members" />
    </BrandProvider>,
  );
}

it("shows the institute's name on one line when it has no logo", async () => {
  await renderHeader(null);

  expect(screen.getByText('Riverside College')).toHaveProp('numberOfLines', 1);
});

it('shows the logo instead of the name beside a title', async () => {
  await renderHeader('https://markwell.example/logo.png');

  expect(screen.getByLabelText('Riverside College logo')).toBeOnTheScreen();
  expect(screen.queryByText('Riverside College')).toBeNull();
});
