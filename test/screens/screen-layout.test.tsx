import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { DeferredSections } from '@/src/shared/ui/DeferredSections';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';

const SECTION_HEIGHT = 400;

const renderedIndexes = new Set<number>();

function Section({ index }: { index: number }) {
  renderedIndexes.add(index);
  return null;
}

async function resizeViewport(height: number) {
  await fireEventAsync(screen.UNSAFE_getByType(ScrollView), 'layout', {
    nativeEvent: { layout: { y: 0, height } },
  });
}

describe('deferred sections', () => {
  beforeEach(async () => {
    renderedIndexes.clear();
    jest
      .spyOn(View.prototype, 'measureInWindow')
      .mockImplementation((onMeasured) =>
        onMeasured(0, renderedIndexes.size * SECTION_HEIGHT, 0, 0),
      );
    await renderAsync(
      <ScreenLayout header="large" title="Result">
        <DeferredSections>
          {[0, 1, 2, 3].map((index) => (
            <Section key={index} index={index} />
          ))}
        </DeferredSections>
      </ScreenLayout>,
    );
    await resizeViewport(700);
  });

  afterEach(() => jest.restoreAllMocks());

  it('mount only down to the bottom of the viewport', () => {
    expect(renderedIndexes.size).toBe(2);
  });

  it('mount further when the viewport grows', async () => {
    await resizeViewport(900);

    expect(renderedIndexes.size).toBe(3);
  });

  it('all mount at the first scroll', async () => {
    await fireEventAsync.scroll(screen.UNSAFE_getByType(ScrollView), {
      nativeEvent: { contentOffset: { y: 1 } },
    });

    expect(renderedIndexes.size).toBe(4);
  });
});

it('allows no line break within the date of birth or the ID of a subtitle', async () => {
  await renderAsync(
    <ScreenLayout header="large" title="Result" subtitle="Marta Nowak · 12 Aug 1968 · ID PL-40217">
      {null}
    </ScreenLayout>,
  );

  expect(screen.getByText(/Marta/).props.children).toBe(
    'Marta Nowak · 12\u00a0Aug\u00a01968 · ID\u00a0PL\u201140217',
  );
});
