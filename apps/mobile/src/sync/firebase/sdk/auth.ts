import 'firebase/auth';
