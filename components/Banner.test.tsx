import { AccessibilityInfo } from 'react-native';
import { renderWithUi } from '../test/renderWithUi';
import { Banner } from './Banner';

test.each(['danger', 'warning'])('announces the title and message of a %s', (tone) => {
  renderWithUi(<Banner tone={tone} title={`A ${tone}`} message="Try again" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(`A ${tone}. Try again`);
});
