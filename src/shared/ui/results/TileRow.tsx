import type { ReactElement } from 'react';

import type { TileModel } from '@/src/shared/presentation/display-models';
import { Columns } from '@/src/shared/ui/Columns';
import { estimateTileWidth, ValueTile } from '@/src/shared/ui/ValueTile';

/** Tiles wrap to the next line when a value would not fit. */
export function TileRow({ tiles }: { tiles: readonly TileModel[] }): ReactElement | null {
  if (tiles.length === 0) return null;

  return (
    <Columns minColumnWidth={Math.max(...tiles.map(({ value }) => estimateTileWidth(value)))}>
      {tiles.map(({ label, value, tone }) => (
        <ValueTile
          key={label}
          label={label}
          value={value}
          tone={tone === 'neutral' ? 'primary' : tone}
          isLarge={tiles.length === 1}
        />
      ))}
    </Columns>
  );
}
