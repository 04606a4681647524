/**
 * Runs in the page, and defines `globalThis.nativeRendering`. It draws what a phone
 * would for the props that react-native-web drops: font scaling and RefreshControl.
 * Playwright serializes this function, so it can refer to nothing outside itself.
 */
export function installNativeRendering() {
  const TEXT_SELECTOR = '[dir=auto], [dir=auto] span';
  const FIT_STEP = 0.02;
  const MIN_FIT_SCALE = 0.3;
  const STYLES = `
    [data-scaled] {
      font-size: calc(var(--font-size) * var(--scale)) !important;
      line-height: calc(var(--line-height) * var(--scale)) !important;
    }
    [data-refreshing]::after {
      content: '';
      position: absolute;
      top: 32px;
      left: calc(50% - 11px);
      width: 16px;
      height: 16px;
      border: 3px solid var(--spinner-color);
      border-top-color: var(--spinner-background);
      border-radius: 50%;
      background: var(--spinner-background);
      box-shadow: 0 0 0 9px var(--spinner-background), 0 1px 5px 9px #0005;
    }`;

  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(STYLES);
  document.adoptedStyleSheets.push(styleSheet);

  /** React keeps two fibers for an element, and the current one has the element's props. */
  function getCurrentFiber(element) {
    const getValue = prefix =>
      element[Object.keys(element).find(key => key.startsWith(prefix))];
    const fiber = getValue('__reactFiber$');
    return fiber?.memoizedProps === getValue('__reactProps$')
      ? fiber
      : fiber.alternate;
  }

  /** The dropped props never reach the DOM, so they are read from React's fibers. */
  function getComponentProps(element) {
    let props = {};
    let fiber = getCurrentFiber(element)?.return;
    while (fiber && typeof fiber.type !== 'string') {
      props = { ...fiber.memoizedProps, ...props };
      fiber = fiber.return;
    }
    return props;
  }

  function measureText(element) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, props: getComponentProps(element) };
  }

  function getTextScale({ allowFontScaling, maxFontSizeMultiplier }) {
    const fontScale = globalThis.previewFontScale ?? 1;
    return allowFontScaling === false
      ? 1
      : Math.min(fontScale, maxFontSizeMultiplier || Infinity);
  }

  function applyScale({ element, fontSize, lineHeight }, scale) {
    element.toggleAttribute('data-scaled', true);
    element.style.setProperty('--scale', scale);
    element.style.setProperty('--font-size', fontSize);
    element.style.setProperty('--line-height', lineHeight);
  }

  function shrinkToFit(text) {
    const { element, props } = text;
    let scale = getTextScale(props);
    while (element.scrollWidth > element.clientWidth && scale > MIN_FIT_SCALE) {
      scale -= FIT_STEP;
      applyScale(text, scale);
    }
  }

  function scaleText() {
    const elements = [...document.querySelectorAll(TEXT_SELECTOR)];
    elements.forEach(element => element.removeAttribute('data-scaled'));
    const texts = elements.map(measureText);
    for (const text of texts.filter(({ props }) => getTextScale(props) > 1)) {
      applyScale(text, getTextScale(text.props));
    }
    texts
      .filter(({ props }) => props.adjustsFontSizeToFit)
      .forEach(shrinkToFit);
  }

  /** Screens lower in the stack stay in the page, so the topmost match is last. */
  function findRefreshControl() {
    return [...document.querySelectorAll('div')].findLast(
      element =>
        'progressBackgroundColor' in getComponentProps(element) &&
        element.checkVisibility() &&
        !element.closest('[aria-hidden=true]'),
    );
  }

  let refreshControl;

  function pullToRefresh() {
    refreshControl = findRefreshControl();
    if (!refreshControl) {
      throw new Error('The screen has no RefreshControl.');
    }
    getComponentProps(refreshControl).onRefresh();
  }

  function drawRefreshSpinner() {
    const { style } = refreshControl;
    const props = getComponentProps(refreshControl);
    refreshControl.toggleAttribute('data-refreshing', props.refreshing);
    style.setProperty('--spinner-color', props.tintColor);
    style.setProperty('--spinner-background', props.progressBackgroundColor);
  }

  function drawScreen() {
    scaleText();
    if (refreshControl) {
      drawRefreshSpinner();
    }
  }

  globalThis.nativeRendering = { drawScreen, pullToRefresh };
}
