.clip {
  position: relative;
  scroll-margin: 16px;
}
video {
  display: block;
  width: 100%;
  max-height: max(240px, 100vh - 200px);
  aspect-ratio: 16 / 9;
  border-radius: 16px;
  background: #000000;
}
.playback-error {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 6px;
  padding: 12px 16px;
  border-radius: 16px;
  background: #111827;
  color: #f9fafb;
  text-align: center;
}
.playback-error p {
  max-width: 360px;
  font-size: 0.75rem;
}

.cameras {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.cameras .button {
  border-radius: 22px;
  font-weight: 600;
}
.cameras [aria-pressed='true'] {
  border-color: var(--primary);
  background: var(--primary-container);
  color: var(--primary-text);
}

.timeline {
  padding: 8px 26px 12px;
}
.timeline-labels {
  display: flex;
  justify-content: space-between;
  margin-top: 8px;
  font-variant-numeric: tabular-nums;
}
.timeline-labels strong {
  color: var(--text-primary);
}
progress {
  display: block;
  width: 100%;
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  appearance: none;
  background: var(--border);
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  background: var(--primary);
}
progress::-moz-progress-bar {
  background: var(--primary);
}

.markers {
  position: relative;
  height: 44px;
}
.marker {
  position: absolute;
  display: grid;
  align-content: end;
  justify-items: center;
  width: 32px;
  height: 44px;
  border-radius: 8px;
  transform: translateX(-50%);
}
.marker::after {
  width: 1.5px;
  height: 8px;
  background: var(--flag-text, var(--border-control));
  content: '';
}
.marker:hover .event-icon {
  transform: scale(1.12);
}
.marker.clamped .event-icon {
  border: 1.5px dashed var(--flag-text, var(--border-control));
  background: none;
}

.journal-event {
  outline-offset: -2px;
  user-select: text;
}
.journal-event:enabled:hover {
  background: var(--surface-muted);
}
.journal-event:disabled > .icon {
  display: none;
}

@media screen {
  .journal-event:enabled .clip-position {
    display: none;
  }
  .row[aria-current],
  .journal-event[aria-current]:enabled {
    background: var(--primary-container);
    box-shadow: inset 3px 0 var(--primary);
  }
}
