document.getElementById('use-test-iban')?.addEventListener('click', event => {
  document.getElementById('iban').value = event.target.value;
});
