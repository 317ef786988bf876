import { type CSSProperties, type Ref, useRef, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { palettes } from '@/constants/palettes';
import { fonts, radius, space, stroke, TOUCH_TARGET } from '@/constants/tokens';
import { PAGE } from '@/lib/report/pdf/layout';

import { type Offer, offerStore } from './preview-exporter';

/** The report at its printed width, shrunk to fit the sheet. */
function ReportFrame({ html, ref }: { html: string; ref: Ref<HTMLIFrameElement> }) {
  const [room, setRoom] = useState({ width: PAGE.width, height: 0 });
  // Room for a scroll bar beside the page.
  const width = PAGE.width + space.lg;
  const scale = room.width / width;

  return (
    <View
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={(event) => setRoom(event.nativeEvent.layout)}
    >
      <iframe
        ref={ref}
        title="PDF report"
        srcDoc={html}
        style={{ ...styles.frame, width, height: room.height / scale, scale: `${scale}` }}
      />
    </View>
  );
}

function OpenSheet({ offer }: { offer: Offer }) {
  const frame = useRef<HTMLIFrameElement>(null);

  return (
    <div style={styles.scrim} onKeyDown={({ key }) => key === 'Escape' && offer.close()}>
      <div role="dialog" aria-modal aria-label="Share sheet" style={styles.sheet}>
        <div>
          <div style={styles.tag}>Simulated share sheet</div>
          <div style={styles.fileName}>{offer.fileName}</div>
        </div>
        <div style={styles.preview}>
          {'html' in offer ? (
            <ReportFrame html={offer.html} ref={frame} />
          ) : (
            <img alt="Score card" src={offer.imageUri} style={styles.image} />
          )}
        </div>
        <div style={styles.actions}>
          {'html' in offer ? (
            <button style={styles.save} onClick={() => frame.current?.contentWindow?.print()}>
              Save PDF
            </button>
          ) : (
            <a style={styles.save} href={offer.imageUri} download={offer.fileName}>
              Save image
            </a>
          )}
          <button autoFocus style={styles.close} onClick={() => offer.close()}>
            Close
          </button>
        </div>
      </div>
    </div>
  );
}

/** Stands in for the system's share sheet, over the app and outside its providers. */
export function ShareSheet() {
  const offer = useStore(offerStore);
  return offer && <OpenSheet offer={offer} />;
}

const { ground, panel, line, ink, muted, brand, onBrand, scrim } = palettes.light;

const button: CSSProperties = {
  flex: 1,
  display: 'grid',
  placeItems: 'center',
  boxSizing: 'border-box',
  minHeight: TOUCH_TARGET,
  padding: 0,
  border: `${stroke.button}px solid ${brand}`,
  borderRadius: radius.control,
  font: `14px ${fonts.black}`,
  letterSpacing: 1,
  textTransform: 'uppercase',
  textDecoration: 'none',
  cursor: 'pointer',
};

const styles = {
  scrim: { position: 'absolute', inset: 0, display: 'flex', paddingTop: 56, background: scrim },
  sheet: {
    flex: 1,
    minWidth: 0,
    display: 'flex',
    flexDirection: 'column',
    gap: space.md,
    padding: space.lg,
    borderRadius: `${space.lg}px ${space.lg}px 0 0`,
    background: ground,
  },
  tag: {
    font: `12px/1.5 ${fonts.bold}`,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
    color: muted,
  },
  fileName: { font: `14px/1.35 ${fonts.bold}`, color: ink, overflowWrap: 'anywhere' },
  preview: {
    flex: 1,
    minHeight: 0,
    display: 'flex',
    overflow: 'hidden',
    border: `${stroke.quiet}px solid ${line}`,
    borderRadius: radius.card,
    background: panel,
  },
  frame: { position: 'absolute', border: 0, transformOrigin: '0 0' },
  image: { width: '100%', objectFit: 'contain' },
  actions: { display: 'flex', gap: space.md },
  save: { ...button, background: brand, color: onBrand },
  close: { ...button, background: ground, color: brand },
} satisfies Record<string, CSSProperties>;
