/**
 * On a phone, pressing a button leaves a text input focused. A browser blurs the input on mouse
 * down, and the layout change that follows can move the button before the click completes.
 */
export function preserveInputFocus(): void {
  document.addEventListener('mousedown', (event) => {
    if (event.target instanceof Element && event.target.closest('#app button')) {
      event.preventDefault();
    }
  });
}
