// A wide screen has room for the items beside the content.
if (matchMedia('(min-width: 900px)').matches) {
  document.querySelector('.summary')?.setAttribute('open', '');
}
