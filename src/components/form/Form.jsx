import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { FormProvider, get, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { spacing } from '../../theme';
import { Banner } from '../Banner';
import { ScreenScroll } from '../layout/ScreenScroll';

const SCROLL_MARGIN = spacing.xxl;

/** Maps each field name to its mounted view. */
const AnchorContext = createContext(null);

/**
 * A scrolling form that shows the `root` error on top, and scrolls to the first error on submit.
 * `topInset` is the height of what covers its top edge.
 */
export function Form({
  form,
  gap = spacing.lg,
  topInset = 0,
  children,
  ...scrollProps
}) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const [anchors] = useState(() => new Map());

  async function scrollToFirstError(errors) {
    const invalidViews = [...anchors]
      .filter(([name]) => get(errors, name))
      .map(([, view]) => view);
    if (invalidViews.length === 0) {
      return;
    }
    const offsets = await Promise.all(
      invalidViews.map(view => measureOffset(view, contentRef.current)),
    );
    scrollRef.current?.scrollTo({
      y: Math.max(Math.min(...offsets) - topInset - SCROLL_MARGIN, 0),
    });
  }

  return (
    <FormProvider {...form}>
      <AnchorContext value={anchors}>
        <ScreenScroll
          ref={scrollRef}
          contentRef={contentRef}
          gap={gap}
          {...scrollProps}
        >
          <FormErrors onSubmitted={scrollToFirstError} />
          {children}
        </ScreenScroll>
      </AnchorContext>
    </FormProvider>
  );
}

/** Marks the view that a Form scrolls to for an error at or below `name`. */
export function FieldAnchor({ name, style, children }) {
  const anchors = useContext(AnchorContext);

  function registerView(view) {
    anchors?.set(name, view);
    return () => {
      anchors?.delete(name);
    };
  }

  return (
    <View ref={registerView} collapsable={false} style={style}>
      {children}
    </View>
  );
}

// A separate component, so that a change of errors doesn't render the whole form again.
function FormErrors({ onSubmitted }) {
  const { errors, submitCount } = useFormState();
  const reportErrors = useEffectEvent(() => onSubmitted(errors));

  useEffect(() => {
    if (submitCount > 0) {
      reportErrors();
    }
  }, [submitCount]);

  if (!errors.root?.message) {
    return null;
  }
  return (
    <FieldAnchor name="root">
      <Banner tone="error" message={errors.root.message} />
    </FieldAnchor>
  );
}

function measureOffset(view, ancestorView) {
  return new Promise(resolve =>
    view.measureLayout(ancestorView, (_x, y) => resolve(y)),
  );
}
