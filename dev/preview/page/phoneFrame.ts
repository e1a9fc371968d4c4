const MIN_FRAMED_WINDOW_WIDTH = 700;

export function isWideWindow(): boolean {
  return window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH;
}

/** Loads the preview in an iframe, so that window dimensions and modals have the phone's size. */
export function showPhoneFrame(): void {
  const query = Object.fromEntries(new URLSearchParams(location.search));
  const frame = document.createElement('iframe');
  frame.className = 'phone-frame';
  frame.title = document.title;
  frame.src = `?${new URLSearchParams({ insets: 'phone', ...query, frame: 'off' })}`;
  document.body.replaceChildren(frame);
}
