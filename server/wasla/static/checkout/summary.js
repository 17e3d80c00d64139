// A wide screen has room for the items beside the content.
const wideScreen = matchMedia('(min-width: 900px)');

function updateSummary() {
  document
    .querySelector('.summary')
    ?.toggleAttribute('open', wideScreen.matches);
}

wideScreen.addEventListener('change', updateSummary);
if (wideScreen.matches) {
  updateSummary();
}
