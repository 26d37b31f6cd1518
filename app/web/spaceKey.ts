const TOGGLES = '[role=checkbox], [role=radio], [role=switch]';

// react-native-web lets the space bar press buttons only.
document.addEventListener('keydown', (event) => {
  const {key, repeat, target} = event;
  if (key === ' ' && target instanceof HTMLElement && target.matches(TOGGLES)) {
    event.preventDefault();
    if (!repeat) {
      target.click();
    }
  }
});
