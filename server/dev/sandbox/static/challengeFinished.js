const returnUrl = document.getElementById('return-link').href;

// The app's browser preview cannot observe a cross-origin frame's navigation.
parent.postMessage({ navigateTo: returnUrl }, '*');
location.replace(returnUrl);
