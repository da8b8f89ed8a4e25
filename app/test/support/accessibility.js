import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

function getTextContent(element) {
  return typeof element === 'string' ? element : element.children.map(getTextContent).join('');
}

function isControl({ type, props }) {
  if (typeof type !== 'string') return false;
  // Pressable gives its view an onClick. One with accessible={false} only enlarges another target.
  return type === 'TextInput' || (props.onClick !== undefined && props.accessible !== false);
}

/** Returns the role and name of every control that a screen reader can reach. */
export function listControls() {
  return screen.UNSAFE_root.findAll(isControl)
    .filter((element) => !isHiddenFromAccessibility(element))
    .map((element) => {
      const { role, accessibilityRole, accessibilityLabel } = element.props;
      return {
        role: element.type === 'TextInput' ? 'textbox' : (role ?? accessibilityRole),
        name: element.props['aria-label'] ?? accessibilityLabel ?? getTextContent(element),
      };
    });
}
